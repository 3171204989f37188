import { StyleSheet } from 'react-native';

import Chip from './Chip';
import Tappable from './Tappable';

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});

/** A chip that leads somewhere, inside a target large enough for a thumb. */
const LinkChip = ({ onPress, ...chip }) => (
  <Tappable role="link" onPress={onPress} style={styles.target}>
    <Chip tone="info" {...chip} />
  </Tappable>
);

export default LinkChip;
