import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from '../../styles';
import ListCell from './ListCell';
import { pageColumn, usePageScroll } from './usePageScroll';

const styles = StyleSheet.create({
  block: { ...pageColumn, gap: space.md, paddingBottom: space.md },
});

const byId = (item) => item.id;
const STAY_AT_OFFSET = { disabled: true };
// Points drawn beyond the screen: FlashList's default on a phone. Its web default of 500 stutters.
const DRAWN_AHEAD = 250;

/**
 * A hidden FlashList crashes if its data shrinks, and recovers only in an effect once it shows.
 * Until then it keeps the rows that it had.
 */
function useRowsHeldWhile(hidden, data) {
  const [rows, setRows] = useState(data);
  const [recovered, setRecovered] = useState(true);
  useEffect(() => setRecovered(!hidden), [hidden]);
  if (!hidden && recovered && rows !== data) setRows(data);
  return rows;
}

/** A long list of cards, for a `Screen` with `scroll={false}`. Other props go to FlashList. */
const List = ({ data, renderItem, header, empty, footer, onRefresh, ...props }) => {
  const { endGap, ...scrolling } = usePageScroll({ onRefresh });
  const block = (content) => (content ? <View style={styles.block}>{content}</View> : null);
  // A browser gives a covered screen no size, and FlashList would mount every row to fill it.
  const covered = !useIsFocused() && Platform.OS === 'web';
  const rows = useRowsHeldWhile(covered, data);
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList
        data={rows}
        keyExtractor={byId}
        drawDistance={DRAWN_AHEAD}
        renderItem={(row) => block(renderItem(row))}
        CellRendererComponent={ListCell}
        ListHeaderComponent={block(header)}
        ListEmptyComponent={block(empty)}
        ListFooterComponent={block(footer)}
        contentContainerStyle={{ paddingTop: space.lg, paddingBottom: endGap }}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        {...scrolling}
        {...props}
      />
    </Activity>
  );
};

export default List;
