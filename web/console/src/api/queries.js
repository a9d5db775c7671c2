// The server's data, cached by path. Any write refreshes whatever is on screen, so no list can be left behind.
import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { toast } from '../components/Toast.jsx';
import { changeWords } from '../utils/change-words.js';
import { showDistancesIn, sortedBy } from '../utils/format.js';
import { createOrgClock } from '../utils/org-clock.js';
import { api } from './http.js';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call should fail and say so rather than wait unseen.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const refreshAll = () => queryClient.invalidateQueries();

export const getQuery = (path, query) => ({
  queryKey: [path, query],
  queryFn: ({ signal }) => api.get(path, query, signal),
});
export const useGet = (path, query, options) => useQuery({ ...getQuery(path, query), ...options });

/** Says what a write did to dispatched routes, which stays until it is dismissed. With none involved, it says any `done`. */
export function report(reply, done) {
  if (!reply?.changes) return done && toast('success', done);
  const clock = createOrgClock(queryClient.getQueryData(getQuery('/org').queryKey).timezone);
  toast(
    reply.changes.affected.length > 0 ? 'warning' : 'neutral',
    `${done ?? 'Saved.'} ${changeWords(reply.changes, clock)}`,
  );
}

/** A write made by one press. It stays pending until the screen is refreshed, and a refusal is shown with its reason. */
export const useAction = (mutationFn, { done, onSuccess } = {}) =>
  useMutation({
    mutationFn,
    onSuccess(...result) {
      report(result[0], done);
      onSuccess?.(...result);
    },
    onError: (error) => toast('error', error.message),
    onSettled: refreshAll,
  });

// Many parts of a screen read these, and each should not ask again.
const SLOW_TO_CHANGE = { staleTime: 30_000 };

const usersByName = ({ users }) => sortedBy(users, (user) => user.displayName);
const vehiclesByName = ({ vehicles }) => sortedBy(vehicles, (vehicle) => vehicle.name);

async function readOrg({ signal }) {
  const org = await api.get('/org', undefined, signal);
  showDistancesIn(org.units);
  return org;
}

export const useOrgQuery = () => useGet('/org', undefined, { ...SLOW_TO_CHANGE, queryFn: readOrg });
export const useMeQuery = () => useGet('/auth/me', undefined, { ...SLOW_TO_CHANGE, select: (reply) => reply.user });
export const useUsers = () => useGet('/users', undefined, { ...SLOW_TO_CHANGE, select: usersByName });
export const useVehicles = () => useGet('/vehicles', undefined, { select: vehiclesByName });

// No screen shows until the org and the user have loaded.
export const useOrg = () => useOrgQuery().data;
export const useIsAdmin = () => useMeQuery().data.role === 'admin';

export function useClock() {
  const { timezone } = useOrg();
  return useMemo(() => createOrgClock(timezone), [timezone]);
}
