import { View } from 'react-native';

import { makeStyles } from '../../styles';
import { Text } from '../ui';

const MAX_INDENTS = 4;

const useStyles = makeStyles(({ colors, space }) => ({
  line: { flexDirection: 'row' },
  guide: { width: space.md, borderLeftWidth: 2, borderLeftColor: colors.border },
  content: { flex: 1, paddingVertical: space.xs + 2 },
}));

const Content = ({ label, value }) => {
  if (value == null) {
    return (
      <Text variant="strong" color="brand">
        {label}
      </Text>
    );
  }
  return (
    <>
      {label ? (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      ) : null}
      <Text variant="lead" selectable>
        {value}
      </Text>
    </>
  );
};

/** Addresses in a passport are shown as text: nothing here can be followed or loaded. */
const PassportRow = ({ depth, label, value }) => {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {Array.from({ length: Math.min(depth, MAX_INDENTS) }, (_, level) => (
        <View key={level} style={styles.guide} />
      ))}
      <View style={styles.content}>
        <Content label={label} value={value} />
      </View>
    </View>
  );
};

export default PassportRow;
