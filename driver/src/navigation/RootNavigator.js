// The session decides which screens exist. Tabs are the base, and a stop's tasks are pushed over them.
// With `getComponent`, a screen's code first runs when it is opened.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { NoticeLine } from '../components/route/NoticeLine';
import { Trouble } from '../components/Trouble';
import { noteUncovering } from '../components/ui/DoubleTap';
import { ScreenNotice } from '../components/ui/Screen';
import { words } from '../i18n';
import { BatteryWarningScreen } from '../screens/BatteryWarningScreen';
import { LoadCheckScreen } from '../screens/LoadCheckScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { actions, useSession, useSettings } from '../store';
import { colors } from '../theme';
import { linking } from './linking';
import { createStack } from './navigators';
import { Photo, Proof, Scanner, Signature, StopDetail } from './stopScreens';
import { Tabs } from './Tabs';

const Stack = createStack();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const TITLE = { formatter: () => words.signIn.title };
const PUSHED = { headerShown: false };

let front = null;

/** Preloading a screen changes the state too, and uncovers nothing. */
function noteMove({ routes, index }) {
  const { key, state: tabs } = routes[index];
  const shown = `${key} ${tabs?.index ?? 0}`;
  if (shown !== front) noteUncovering();
  front = shown;
}

export function RootNavigator() {
  const status = useSession((session) => session.status);
  const warned = useSettings((settings) => settings.batteryWarningSeen);
  if (status === 'broken') return <Trouble body={words.trouble.storage} onRetry={() => actions.open()} />;

  const signedIn = status === 'signedIn';
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={TITLE} onStateChange={noteMove}>
      <ScreenNotice value={signedIn && warned ? NoticeLine : null}>
        <Stack.Navigator screenOptions={PUSHED}>
          {!signedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
          {signedIn && !warned && <Stack.Screen name="BatteryWarning" component={BatteryWarningScreen} />}
          {signedIn && warned && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="StopDetail" getComponent={() => StopDetail} />
              <Stack.Screen name="Scanner" getComponent={() => Scanner} />
              <Stack.Screen name="LoadCheck" getComponent={() => LoadCheckScreen} />
              <Stack.Screen name="Proof" getComponent={() => Proof} />
              <Stack.Screen name="Photo" getComponent={() => Photo} />
              {/* A stroke from the left edge must not swipe the screen away. */}
              <Stack.Screen name="Signature" getComponent={() => Signature} options={{ gestureEnabled: false }} />
              {/* Nor must panning the map, where iOS would take a swipe from anywhere. */}
              <Stack.Screen
                name="RouteMap"
                getComponent={() => RouteMapScreen}
                options={{ fullScreenGestureEnabled: false }}
              />
            </>
          )}
        </Stack.Navigator>
      </ScreenNotice>
    </NavigationContainer>
  );
}
