import { Tabs, useIsFocused } from 'expo-router';
import { Platform, View } from 'react-native';

import { TabBarCover } from '../../hooks/useLayout';
import { size, space } from '../../styles';
import FloatingTabs from './FloatingTabs';

const COVER = size.tabBar + space.xxl;

/** In a browser a tab that is out of sight would otherwise still take keyboard focus. */
const ShownWhenFocused = ({ children }) => {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, hidden && { visibility: 'hidden' }]}>{children}</View>;
};

const TabRoutes = () => (
  <TabBarCover value={COVER}>
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ShownWhenFocused>{children}</ShownWhenFocused>}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  </TabBarCover>
);

export default TabRoutes;
