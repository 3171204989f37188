import { useNavigationState } from '@react-navigation/native';
import { Tabs, useIsFocused } from 'expo-router';
import { Platform, View } from 'react-native';

import { TabBarCover } from '../../hooks/useLayout';
import { size, space } from '../../styles';
import FloatingTabs from './FloatingTabs';

const COVER = size.tabBar + space.xxl;

/** In a browser a tab that is out of sight would otherwise still take keyboard focus. */
const Tab = ({ route, children }) => {
  const chosen = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const hidden = !chosen && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, hidden && { visibility: 'hidden' }]}>{children}</View>;
};

/** The tabs stay in sight behind the assistant's sheet, but out of reach. */
const TabRoutes = () => (
  <View inert={!useIsFocused()} style={{ flex: 1 }}>
    <TabBarCover value={COVER}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <Tab {...props} />}
        tabBar={(props) => <FloatingTabs {...props} />}
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </TabBarCover>
  </View>
);

export default TabRoutes;
