// The three tabs, under one header and one notice line.
import { CallOffice } from '../components/route/CallOffice';
import { LocationMark } from '../components/route/Location';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { words } from '../i18n';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StopsScreen } from '../screens/StopsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { useRoutes } from '../store';
import { createTabs } from './navigators';
import { TabBar } from './TabBar';

const Tab = createTabs();
const NO_HEADER = { headerShown: false };

const TabsHeader = () => (
  <Header title={useRoutes(({ org }) => org?.name) ?? words.signIn.title}>
    <LocationMark />
    <CallOffice />
  </Header>
);

export const Tabs = () => (
  <Screen head={<TabsHeader />}>
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Stops" getComponent={() => StopsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  </Screen>
);
