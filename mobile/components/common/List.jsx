import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles';
import { pageColumn, usePageScroll } from './usePageScroll';

const styles = StyleSheet.create({
  block: { ...pageColumn, gap: space.md, paddingBottom: space.md },
});

const byId = (item) => item.id;
const STAY_AT_OFFSET = { disabled: true };

/** A long list of cards, for a `Screen` with `scroll={false}`. Other props go to FlashList. */
const List = ({ renderItem, header, empty, footer, onRefresh, ...props }) => {
  const { endGap, ...scrolling } = usePageScroll({ onRefresh });
  const block = (content) => (content ? <View style={styles.block}>{content}</View> : null);
  return (
    <FlashList
      keyExtractor={byId}
      renderItem={(row) => block(renderItem(row))}
      ListHeaderComponent={block(header)}
      ListEmptyComponent={block(empty)}
      ListFooterComponent={block(footer)}
      contentContainerStyle={{ paddingTop: space.lg, paddingBottom: endGap }}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      {...scrolling}
      {...props}
    />
  );
};

export default List;
