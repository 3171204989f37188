import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useBottomClearance } from '../../hooks/useLayout';
import { size, space, useTheme } from '../../styles';

export const pageColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: size.content,
  paddingHorizontal: space.lg,
};

/** What a scrolling page and a list share: pull to refresh, keyboard handling and the end gap. */
export function usePageScroll({ onRefresh, hasFooter }) {
  const { colors } = useTheme();
  const clearance = useBottomClearance();
  const [refreshing, setRefreshing] = useState(false);
  const handleRefresh = async () => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return {
    endGap: space.xxl + (hasFooter ? 0 : clearance),
    // A page without a control can then be scrolled from a keyboard.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={handleRefresh}
        colors={[colors.graphic]}
        tintColor={colors.graphic}
      />
    ),
  };
}
