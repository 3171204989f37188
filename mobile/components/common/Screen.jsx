import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '../../hooks/useLayout';
import { makeStyles, space } from '../../styles';
import { KeyboardSpace } from '../ui';
import { pageColumn, usePageScroll } from './usePageScroll';

const useStyles = makeStyles(({ colors, gradients }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { ...pageColumn, flexGrow: 1, gap: space.lg, paddingTop: space.lg },
  underSheet: { paddingTop: 0 },
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: gradients.hero[0],
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { ...pageColumn, gap: space.sm, paddingVertical: space.md },
}));

/**
 * A page: `header` (a Hero), scrolling children, and a `footer` pinned above the keyboard. With
 * `scroll={false}` the children fill the space, for a List or a camera. `scrollHeader` lets a tall
 * hero scroll away.
 */
const Screen = ({
  header,
  footer,
  scroll = true,
  scrollHeader,
  onRefresh,
  scrollRef,
  children,
}) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const { endGap, ...scrolling } = usePageScroll({ onRefresh, hasFooter: Boolean(footer) });
  const underSheet = header?.props.form === 'sheet' && styles.underSheet;
  // Under a list, the keyboard covers the footer, which would otherwise leave the list no room.
  const aboveKeyboard = scroll || !footer;
  return (
    <KeyboardSpace enabled={aboveKeyboard} style={styles.screen}>
      {!scrollHeader && header}
      {scroll ? (
        <ScrollView ref={scrollRef} contentContainerStyle={styles.grow} {...scrolling}>
          {scrollHeader && header}
          <View style={[styles.content, underSheet, { paddingBottom: endGap }]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {scrollHeader && <View style={[styles.statusBar, { height: top }]} />}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: clearance }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardSpace>
  );
};

export default Screen;
