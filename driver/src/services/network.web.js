// NetInfo's browser build listens to these events only where navigator.connection is missing, and so misses some.
const EVENTS = ['online', 'offline'];

export function onNetworkChange(listener) {
  EVENTS.forEach((event) => window.addEventListener(event, listener));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
}
