import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../../styles';

const SIDES = ['left', 'right'];
const OPTIONS = { headerShown: false, animation: 'slide_from_right' };
const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade_from_bottom',
  contentStyle: { backgroundColor: 'transparent' },
};

const StackRoutes = () => {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const motion = useReducedMotion() && { animation: 'fade' };
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <SafeAreaView edges={SIDES} style={{ flex: 1, backgroundColor: colors.page }}>
        <Stack screenOptions={{ ...OPTIONS, ...motion }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="assistant" options={{ ...SHEET, ...motion }} />
        </Stack>
      </SafeAreaView>
    </ThemeProvider>
  );
};

export default StackRoutes;
