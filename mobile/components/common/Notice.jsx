import { StyleSheet } from 'react-native';

import { space } from '../../styles';
import { Column, Statement } from '../ui';

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
  actions: { marginTop: space.sm },
});

/** Stands in for content that is empty, failed or out of reach. Children are its buttons. */
const Notice = ({ children, ...statement }) => (
  <Column style={styles.notice}>
    <Statement iconSize={96} {...statement} />
    {children ? <Column style={styles.actions}>{children}</Column> : null}
  </Column>
);

export default Notice;
