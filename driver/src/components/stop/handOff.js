// Passing a stop to another app. A failure is shown as a toast.
import { customButtonUrl } from '@route-manager/core/custom-button';
import { Platform } from 'react-native';
import { words } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { openLink, openNavigation } from '../../services/links';
import { showError, showToast } from '../ui/Toast';

const failAs = (code) => () => showError({ code });

export function navigateTo(order) {
  // A browser is never told whether an app took the link.
  if (Platform.OS === 'web') showToast(words.stop.navigateInBrowser);
  return openNavigation(order).catch(failAs('no_navigation_app'));
}

export function copyAddress(order) {
  const failed = failAs('copy_failed');
  return copyText(order.address).then((copied) => (copied ? showToast(words.stop.copied) : failed()), failed);
}

export const openCustomLink = (button, stopId) =>
  openLink(customButtonUrl(button, stopId)).catch(failAs('link_failed'));
