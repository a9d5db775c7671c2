import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../api/http.js';
import { queryClient, refreshAll, report, useGet } from '../../api/queries.js';
import { dismissToast, toast } from '../../components/Toast.jsx';
import { asRunning } from '../../routes/running.js';
import { sortedBy } from '../../utils/format.js';

const BUSY_POLL_MS = 400;
const IDLE_POLL_MS = 5000;
const POLL_MS_A_STOP = 10;

const livePlanQuery = (date) => ({ queryKey: ['plan', date], queryFn: () => api.post('/plans', { date }) });
const asListed = (plan) => asRunning({ ...plan, routes: sortedBy(plan.routes, (route) => route.vehicle.name) });
// What drivers do raises no version, so a plan that they are working on is read again and again: a large one
// less often, since reading it holds the server up.
const whileDriven = ({ state: { data } }) =>
  data?.status === 'dispatched' && Math.max(IDLE_POLL_MS, POLL_MS_A_STOP * stopCount(data));
export const useLivePlan = (date) =>
  useQuery({ ...livePlanQuery(date), select: asListed, refetchInterval: whileDriven });

export const stopCount = (plan) => plan.routes.reduce((sum, route) => sum + route.stops.length, 0);
export const hasOrders = (plan) => stopCount(plan) + plan.unassigned.length > 0;

/** Watches a plan cheaply, and reloads it when a run ends or a colleague changes it. Gives the run's progress or null. */
export function useProgress({ data: plan, dataUpdatedAt, refetch }) {
  const progress = useGet(`/plans/${plan.id}/progress`, undefined, {
    gcTime: 0,
    refetchInterval: plan.optimizing ? BUSY_POLL_MS : IDLE_POLL_MS,
  });
  const latest = progress.dataUpdatedAt > dataUpdatedAt ? progress.data : plan;
  const isBehind = latest.version > plan.version || Boolean(latest.optimizing) !== Boolean(plan.optimizing);
  useEffect(() => {
    if (isBehind) refetch({ cancelRefetch: false });
  }, [isBehind, progress.dataUpdatedAt, refetch]);
  return plan.optimizing && (latest.optimizing ?? { ...plan.optimizing, percent: 100 });
}

/**
 * A write that answers with the live plan, which then needs no second trip. A refused one reloads it.
 * `done` gives the message for the new plan.
 */
export const usePlanChange = (mutationFn, done) =>
  useMutation({
    mutationFn,
    async onSuccess(plan) {
      const { queryKey } = livePlanQuery(plan.date);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, plan);
      dismissToast();
      report(plan, done?.(plan));
    },
    onError(error) {
      toast('error', error.message);
      return refreshAll();
    },
  });

/** Changes a vehicle for the plan's date alone. */
export const useVehicleDay = (planId, vehicleId, done) =>
  usePlanChange((changes) => api.patch(`/plans/${planId}/vehicles/${vehicleId}`, changes), done);
