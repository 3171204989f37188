import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toast, useToastStore } from '../../stores/toast';
import { makeStyles, size, space, useTheme } from '../../styles';
import { Icon, Text } from '../ui';

const LIFE_MS = { success: 4000, neutral: 4000, danger: 7000 };
const ICONS = { success: 'check-circle', neutral: 'information', danger: 'alert-circle' };

const useStyles = makeStyles(({ radius, shadow }) => ({
  // Taps pass through, so a toast never stands between a thumb and a button.
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    ...shadow.floating,
  },
}));

const ToastHost = () => {
  const styles = useStyles();
  const { tones } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { current } = useToastStore();

  useEffect(() => {
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(toast.dismiss, LIFE_MS[current.tone]);
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  const { text, fill } = tones[current.tone];
  return (
    <View
      role="alert"
      style={[styles.host, { bottom: bottom + size.tabBar + space.xxxl + space.md }]}
    >
      <View style={[styles.toast, { backgroundColor: text }]}>
        <Icon name={ICONS[current.tone]} color={fill} />
        <Text variant="strong" style={{ color: fill, flexShrink: 1 }}>
          {current.message}
        </Text>
      </View>
    </View>
  );
};

export default ToastHost;
