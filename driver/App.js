import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { TapShield } from './src/components/ui/DoubleTap';
import { Toast } from './src/components/ui/Toast';
import { RootNavigator } from './src/navigation/RootNavigator';
import { loadFonts } from './src/services/fonts';
import { finishLaunch } from './src/services/launch';
import { actions, startApp, useSession } from './src/store';
import { maxWidth } from './src/theme';
import { paperTheme } from './src/theme/paperTheme';

export function App() {
  const opened = useSession((session) => session.status !== 'opening');
  const [fontsSettled, setFontsSettled] = useState(false);
  const ready = fontsSettled && opened;

  useEffect(() => startApp(), []);
  useEffect(() => {
    // If they fail to load, the app is still usable in the system's font.
    Promise.allSettled([loadFonts()]).then(() => setFontsSettled(true));
  }, []);
  useEffect(() => {
    if (ready) finishLaunch().catch(actions.reportCrash);
  }, [ready]);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="dark" />
        <View role="main" style={styles.frame}>
          <CrashBoundary>{ready && <RootNavigator />}</CrashBoundary>
          <Toast />
        </View>
        <TapShield />
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, width: '100%', maxWidth, alignSelf: 'center' } });
