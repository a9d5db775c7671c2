// The session decides which screens exist. Tabs are the base, and a stop's tasks are pushed over them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { WithdrawnNotice } from '../components/route/WithdrawnNotice';
import { Trouble } from '../components/Trouble';
import { noteUncovering } from '../components/ui/DoubleTap';
import { ScreenNotice } from '../components/ui/Screen';
import { words } from '../i18n';
import { BatteryWarningScreen } from '../screens/BatteryWarningScreen';
import { LoadCheckScreen } from '../screens/LoadCheckScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { ProofScreen } from '../screens/ProofScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignatureScreen } from '../screens/SignatureScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StopDetailScreen } from '../screens/StopDetailScreen';
import { StopsScreen } from '../screens/StopsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { actions, useSession, useSettings } from '../store';
import { colors } from '../theme';
import { pushedScreenOptions, screenLayout } from './covered';
import { linking } from './linking';
import { TabBar } from './TabBar';
import { withStop } from './withStop';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const StopDetail = withStop(StopDetailScreen);
const Scanner = withStop(ScannerScreen);
const Proof = withStop(ProofScreen);
const Signature = withStop(SignatureScreen);
const Photo = withStop(PhotoScreen);

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };
const TITLE = { formatter: () => words.signIn.title };
const NOTICE = <WithdrawnNotice />;
const NO_HEADER = { headerShown: false };
const PUSHED = { ...NO_HEADER, ...pushedScreenOptions };

const Tabs = () => (
  <Tab.Navigator screenOptions={NO_HEADER} screenLayout={screenLayout} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Stops" component={StopsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export function RootNavigator() {
  const status = useSession((session) => session.status);
  const warned = useSettings((settings) => settings.batteryWarningSeen);
  if (status === 'broken') return <Trouble body={words.trouble.storage} onRetry={() => actions.open()} />;

  const signedIn = status === 'signedIn';
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={TITLE} onStateChange={noteUncovering}>
      <ScreenNotice value={NOTICE}>
        <Stack.Navigator screenOptions={PUSHED} screenLayout={screenLayout}>
          {!signedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
          {signedIn && !warned && <Stack.Screen name="BatteryWarning" component={BatteryWarningScreen} />}
          {signedIn && warned && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="StopDetail" component={StopDetail} />
              <Stack.Screen name="Scanner" component={Scanner} />
              <Stack.Screen name="LoadCheck" component={LoadCheckScreen} />
              <Stack.Screen name="Proof" component={Proof} />
              <Stack.Screen name="Photo" component={Photo} />
              {/* A stroke from the left edge must not swipe the screen away. */}
              <Stack.Screen name="Signature" component={Signature} options={{ gestureEnabled: false }} />
              {/* Nor must panning the map, where iOS would take a swipe from anywhere. */}
              <Stack.Screen name="RouteMap" component={RouteMapScreen} options={{ fullScreenGestureEnabled: false }} />
            </>
          )}
        </Stack.Navigator>
      </ScreenNotice>
    </NavigationContainer>
  );
}
