import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from '../theme';

const FILES = {
  [fonts.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [fonts.medium]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [fonts.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  ...Ionicons.font,
};

/** True once the bundled fonts have loaded, or have failed to: the app is still usable in the system's font. */
export function useFontsSettled() {
  const [loaded, error] = useFonts(FILES);
  return loaded || Boolean(error);
}
