// Hands things to other apps. Each call rejects when no app takes the link; asking first would need declared schemes.
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { navigationUrl } from '../utils/navigationUrl';

export const openLink = (url) => Linking.openURL(url);
export const openNavigation = (place) => openLink(navigationUrl(place, { apple: Platform.OS === 'ios' }));
export const openSystemSettings = () => Linking.openSettings();
