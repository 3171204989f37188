import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../styles';

const OPTIONS = { headerShown: false, animation: 'slide_from_right' };
const SHEET = {
  animation: 'fade_from_bottom',
  // On iOS every route opened from a modal is one too, and the root's dialogs can't show above it.
  ...(Platform.OS !== 'ios' && {
    presentation: 'containedTransparentModal',
    contentStyle: { backgroundColor: 'transparent' },
  }),
};

const StackRoutes = () => {
  const { scheme, colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const motion = useReducedMotion() && { animation: 'fade' };
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <View
        style={{ flex: 1, paddingLeft: left, paddingRight: right, backgroundColor: colors.page }}
      >
        <Stack screenOptions={{ ...OPTIONS, ...motion }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="assistant" options={{ ...SHEET, ...motion }} />
        </Stack>
      </View>
    </ThemeProvider>
  );
};

export default StackRoutes;
