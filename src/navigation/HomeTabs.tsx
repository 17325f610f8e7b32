import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BeansScreen } from '../screens/BeansScreen';
import { CuppingsScreen } from '../screens/CuppingsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { TabBar } from './TabBar';
import type { HomeTabParamList } from './types';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Cuppings" component={CuppingsScreen} />
      <Tab.Screen name="Beans" getComponent={() => BeansScreen} />
      <Tab.Screen name="Team" getComponent={() => TeamScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
