import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StopsScreen } from '../screens/StopsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { screenLayout } from './covered';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };

export const Tabs = () => (
  <Tab.Navigator screenOptions={NO_HEADER} screenLayout={screenLayout} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Stops" component={StopsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);
