import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { fonts } from '../theme';

export const loadFonts = () =>
  loadAsync({
    [fonts.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    [fonts.medium]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    [fonts.heading]: require('@expo-google-fonts/dm-sans/800ExtraBold/DMSans_800ExtraBold.ttf'),
    ...Ionicons.font,
  });
