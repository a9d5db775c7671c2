// The splash stays up until the first real screen can be drawn.
import * as SplashScreen from 'expo-splash-screen';

export const beginLaunch = () => SplashScreen.preventAutoHideAsync();
export const finishLaunch = () => SplashScreen.hideAsync();
