// Passing a stop to another app. A failure is shown as a toast.
import { customButtonUrl } from '@route-manager/core/custom-button';
import { Platform } from 'react-native';
import { words } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { openLink, openNavigation } from '../../services/links';
import { actions, chosenDirectionsApp } from '../../store';
import { showError, showToast } from '../ui/Toast';

const failAs = (code) => () => showError({ code });

// The link does not wait for the write: a browser opens one only during the tap, and a full disk must not stop it.
function navigate(destination, stopId) {
  actions.headFor(stopId).catch(showError);
  // A browser is never told whether an app took the link.
  const copy = { label: words.stop.copyNow, onPress: () => copyAddress(destination) };
  if (Platform.OS === 'web' && stopId) showToast(words.stop.navigateInBrowser, copy);
  return openNavigation(destination, chosenDirectionsApp()).catch(failAs('no_navigation_app'));
}

/** Also says that the driver is heading there. */
export const navigateToStop = ({ id, order }) => navigate(order, id);
export const navigateToVan = ({ lat, lng, vehicleName }) => navigate({ lat, lng, address: vehicleName }, null);

export const dial = (url) => openLink(url).catch(failAs('call_failed'));

export function copyAddress(order) {
  const failed = failAs('copy_failed');
  return copyText(order.address).then((copied) => (copied ? showToast(words.stop.copied) : failed()), failed);
}

export const openCustomLink = (button, stopId) =>
  openLink(customButtonUrl(button, stopId)).catch(failAs('link_failed'));
