import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import Text from './Text';

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});

/** A label on the left; on the right a `value` as text, or any children. */
const DetailRow = ({ label, value, children }) => (
  <Row gap="lg" spread style={styles.row}>
    <Text color="secondary" style={styles.label}>
      {label}
    </Text>
    {children ?? (
      <Text variant="strong" selectable style={styles.value}>
        {value}
      </Text>
    )}
  </Row>
);

export default DetailRow;
