import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { DetailPane, useWide } from '../../hooks/useLayout';
import { makeStyles } from '../../styles';

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  listBeside: {
    width: '40%',
    minWidth: 310,
    maxWidth: 440,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  // It keeps its size: a list that has none draws every row to fill it, and loses its place.
  listCovered: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  placeholder: { flex: 1, justifyContent: 'center' },
}));

/**
 * The list beside its detail on a wide window, and one at a time on a narrow one. Both stay
 * mounted across a fold or a rotation. `detail` is null while nothing is selected.
 */
const ListDetail = ({ list, detail, placeholder, onClose }) => {
  const styles = useStyles();
  const beside = useWide();
  const covering = !beside && Boolean(detail);

  useFocusEffect(
    useCallback(() => {
      if (!covering || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [covering, onClose]),
  );

  return (
    <View style={styles.panes}>
      <View
        testID="list-pane"
        aria-hidden={covering}
        style={[beside ? styles.listBeside : styles.fill, covering && styles.listCovered]}
      >
        {list}
      </View>
      {detail ? (
        <DetailPane value={{ beside, onClose }}>
          <View testID="detail-pane" style={styles.fill}>
            {detail}
          </View>
        </DetailPane>
      ) : (
        beside && <View style={styles.placeholder}>{placeholder}</View>
      )}
    </View>
  );
};

export default ListDetail;
