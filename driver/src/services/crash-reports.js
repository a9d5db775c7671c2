// Crash reports, sent to Sentry only when EXPO_PUBLIC_SENTRY_DSN is set. A report is rebuilt from a list of what may
// leave the phone: the kind of error, its stack, the app's version and the user's id. An error's message is left
// out, since it can quote an address, a name or a URL.
import { version } from '../../package.json';
import { Failure } from './failure.js';

const fileNameOf = (path = '') => `app:///${path.split(/[?#]/)[0].split('/').at(-1)}`;

// Sentry's parser can take a line of the message for a frame, so a frame needs a line number and a plain name.
const safeFrame = (frame) => ({
  filename: fileNameOf(frame.filename),
  function: /^[\w$.<>#?]+$/.test(frame.function) ? frame.function : undefined,
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

const safeException = ({ type, stacktrace, mechanism }) => ({
  type,
  stacktrace: { frames: stacktrace?.frames?.filter(({ lineno }) => lineno).map(safeFrame) ?? [] },
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
});

function safeReport(event, { originalException }) {
  if (!event.exception?.values) return null;
  const { event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  return {
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk },
    exception: { values: event.exception.values.map(safeException) },
    user: event.user?.id && { id: event.user.id },
    tags: originalException instanceof Failure ? { code: originalException.code } : undefined,
  };
}

let Sentry = null;

export const crashReports = {
  start(dsn) {
    if (!dsn) return;
    Sentry = require('@sentry/react-native');
    Sentry.init({
      dsn,
      // Sentry would ask its native SDK for this, which is switched off.
      release: `route-manager-driver@${version}`,
      // The native SDK would keep reports for later, and send its own without passing them through beforeSend.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: safeReport,
    });
  },
  setUser: (id) => Sentry?.setUser(id ? { id } : null),
  report: (error) => (Sentry ? Sentry.captureException(error) : console.error(error)),
};
