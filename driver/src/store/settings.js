// The phone's own settings, which outlast a sign-out.
import { Failure } from '../services/failure.js';

const SERVER_URL = /^https?:\/\/(\[[\da-f:]+\]|[\w.-]+)(:\d{1,5})?(\/[\w./~%-]*)?$/i;

function parseServerUrl(text, { needsHttps }) {
  const typed = text.trim();
  const url = (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, '');
  if (!SERVER_URL.test(url) || (needsHttps && /^http:/i.test(url))) throw new Failure('bad_server_url');
  return url;
}

export function createSettings({ device, rows, stores }) {
  const saved = rows.record('settings', {
    defaults: { warnedIds: [] },
    onChange: (chosen) =>
      stores.settings.setState({ ...chosen, serverUrl: chosen.serverUrl ?? device.defaultServerUrl }),
  });
  return {
    load: saved.load,
    /** Each driver who uses this phone sees the battery warning once. */
    prepareFor: ({ id }) => saved.save({ batteryWarningSeen: saved.get().warnedIds.includes(id) }),
    actions: {
      setSoundOn: (soundOn) => saved.save({ soundOn }),
      setDirectionsApp: (directionsApp) => saved.save({ directionsApp }),
      seeBatteryWarning() {
        const warnedIds = [...new Set([...saved.get().warnedIds, stores.session.getState().user?.id])];
        return saved.save({ batteryWarningSeen: true, warnedIds });
      },
      /** An empty address brings back the one that the app was built with. */
      async setServerUrl(text) {
        // A session's token must never be sent to another server.
        if (stores.session.getState().user) throw new Error('The server can be changed only while signed out.');
        await saved.save({ serverUrl: text.trim() ? parseServerUrl(text, device) : null });
      },
    },
  };
}
