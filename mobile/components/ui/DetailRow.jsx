import { StyleSheet } from 'react-native';

import { useLargeText } from '../../hooks/useLayout';
import { Column, Row } from './Layout';
import Text from './Text';

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});

/** A label, and beside it a `value` as text or any children. With large text they stack. */
const DetailRow = ({ label, value, children }) => {
  const beside = !useLargeText();
  const parts = (
    <>
      <Text color="secondary" style={beside && styles.label}>
        {label}
      </Text>
      {children ?? (
        <Text variant="strong" selectable style={beside && styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  return beside ? (
    <Row gap="lg" spread style={styles.row}>
      {parts}
    </Row>
  ) : (
    <Column gap={null}>{parts}</Column>
  );
};

export default DetailRow;
