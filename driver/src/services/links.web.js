// Links open beside the app, which must stay loaded. A page has no way into the browser's settings.
import { navigationUrl } from '../utils/navigationUrl';

export async function openLink(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export const openNavigation = (place) =>
  openLink(navigationUrl(place, { apple: /iPhone|iPad|Macintosh/.test(navigator.userAgent) }));

export const openSystemSettings = null;
