import { StyleSheet } from 'react-native';

import { space } from '../../styles';
import { Column, IconTile, Text } from '../ui';

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
  actions: { alignSelf: 'stretch', marginTop: space.sm },
});

/** Stands in for content that is empty, failed or out of reach. Children are its buttons. */
const Notice = ({ icon, tone = 'success', title, message, children }) => (
  <Column style={styles.notice}>
    <IconTile icon={icon} tone={tone} size={96} round />
    <Text variant="heading" center>
      {title}
    </Text>
    {message ? (
      <Text color="secondary" center>
        {message}
      </Text>
    ) : null}
    {children ? <Column style={styles.actions}>{children}</Column> : null}
  </Column>
);

export default Notice;
