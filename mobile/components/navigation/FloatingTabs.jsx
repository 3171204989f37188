import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, space } from '../../styles';
import { Icon, Tappable, Text } from '../ui';

const ICONS = { index: 'home', portfolio: 'archive', academy: 'school', more: 'view-grid' };
const SCAN_SIZE = 64;
const RAISE = 20;

const useStyles = makeStyles(({ colors, radius, shadow, size }) => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    // Android ignores a touch outside a parent's bounds, so the dock spans the raised button.
    paddingTop: RAISE,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    height: size.tabBar,
    paddingHorizontal: space.xs,
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    ...shadow.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  afterGap: { marginLeft: SCAN_SIZE },
  scan: {
    position: 'absolute',
    top: 0,
    width: SCAN_SIZE,
    height: SCAN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.raised,
    backgroundColor: colors.graphic,
    ...shadow.brand,
  },
}));

function openScanner() {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
  router.push('/scan');
}

const FloatingTabs = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = state.routes[state.index].name;
  return (
    <View style={[styles.dock, { bottom: insets.bottom + space.sm }]}>
      <View role="tablist" style={styles.bar}>
        {Object.entries(ICONS).map(([name, icon], position) => {
          const active = name === current;
          const color = active ? 'brand' : 'secondary';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              // Going to a tab shows it as it was left, with its selection and filters.
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={[styles.tab, position === 2 && styles.afterGap]}
            >
              <Icon name={active ? icon : `${icon}-outline`} color={color} />
              <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(`tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <Tappable label={t('tabs.scan')} onPress={openScanner} style={styles.scan}>
        <Icon name="qrcode-scan" size={28} color="onBrand" />
      </Tappable>
    </View>
  );
};

export default FloatingTabs;
