// Hands things to other apps. Each call rejects when no app takes the link; asking first would need declared schemes.
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { directionsUrl } from './directions';

export const openLink = (url) => Linking.openURL(url);
export const openNavigation = (place, app) =>
  openLink(directionsUrl(place, app, Platform.OS === 'ios' ? 'apple' : 'android'));
export const openSystemSettings = () => Linking.openSettings();
