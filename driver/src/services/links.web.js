// Links open beside the app, which must stay loaded. A page has no way into the browser's settings.
import { directionsUrl } from './directions';

export async function openLink(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export const openNavigation = (place, app) =>
  openLink(directionsUrl(place, app, /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'apple' : 'android'));

export const openSystemSettings = null;
