import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toast, useToastStore } from '../../stores/toast';
import { makeStyles, space, useTheme } from '../../styles';
import { Icon, Text } from '../ui';

const LIFE_MS = { success: 4000, neutral: 4000, danger: 7000 };
const ICONS = { success: 'check-circle', neutral: 'information', danger: 'alert-circle' };

const useStyles = makeStyles(({ radius, shadow }) => ({
  // It lies over the header, which holds no content, and taps pass through to Back.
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
    borderWidth: 1,
    borderRadius: radius.lg,
    ...shadow.floating,
  },
}));

const ToastHost = () => {
  const styles = useStyles();
  const { tones } = useTheme();
  const { top } = useSafeAreaInsets();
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
    <View role="alert" style={[styles.host, { top: top + space.sm }]}>
      <View style={[styles.toast, { backgroundColor: fill, borderColor: text }]}>
        <Icon name={ICONS[current.tone]} color={text} />
        <Text variant="strong" style={{ color: text, flexShrink: 1 }}>
          {current.message}
        </Text>
      </View>
    </View>
  );
};

export default ToastHost;
