import { followsLostStorage } from '../services/database.web';
import { checkedInStopId } from '../store';

/**
 * Makes the browser's Back button go back a screen. The address never changes, so a reload always finds the app. One
 * that the app asked for in the middle of a stop comes back to that stop.
 */
export const linking = {
  prefixes: [],
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath() {
    const stopId = followsLostStorage && checkedInStopId();
    return stopId ? { routes: [{ name: 'Tabs' }, { name: 'StopDetail', params: { stopId } }] } : undefined;
  },
};
