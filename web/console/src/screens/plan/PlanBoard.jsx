import { useCallback, useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { api } from '../../api/http.js';
import { useClock } from '../../api/queries.js';
import { routeColor } from '../../routes/route-points.js';
import { ListAndMap, useOpenRoutes } from '../../routes/RouteParts.jsx';
import { DragArea } from './Dragging.jsx';
import { MoveDialog } from './MoveDialog.jsx';
import { moveRequest, withMove } from './moves.js';
import { usePlanChange } from './plan-data.js';
import { PlanMap } from './PlanMap.jsx';
import { IdleVehicle, PlannedRoute } from './PlannedRoute.jsx';
import { RouteSheet } from './RouteSheet.jsx';
import { Unassigned } from './Unassigned.jsx';
import { VanDialog } from './VanDialog.jsx';

/** The routes as lists to drag stops in, beside their map. */
export function PlanBoard({ plan }) {
  const clock = useClock();
  const [openIds, setOpen] = useOpenRoutes(plan.routes);
  const [pressedId, setPressedId] = useState(null);
  const [changingId, setChangingId] = useState(null);
  const pressed = plan.routes
    .flatMap((route) => route.stops)
    .find(({ id, state }) => id === pressedId && state === 'ahead');
  const move = usePlanChange(({ stopId, request }) => api.post(`/stops/${stopId}/move`, request));
  const routes = move.isPending ? withMove(plan.routes, move.variables.stopId, move.variables.to) : plan.routes;

  const [printedId, setPrintedId] = useState(null);
  const printed = routes.find(({ id }) => id === printedId);
  const printRoute = useCallback((routeId) => {
    flushSync(() => setPrintedId(routeId));
    print();
  }, []);

  // Focus follows a stop to wherever it ends up, and goes to one that is clicked on the map.
  const [followed, follow] = useState(null);
  useEffect(() => {
    if (followed && !move.isPending) document.querySelector(`[data-stop="${followed.stopId}"] button`)?.focus();
  }, [followed, move.isPending]);

  function reveal(stopId, among = routes) {
    setOpen(among.find((route) => route.stops.some((stop) => stop.id === stopId)).id, true);
    follow({ stopId });
  }

  function drop(stopId, from, to) {
    const request = moveRequest(plan, from, to);
    if (!request) return;
    move.mutate(
      { stopId, to, request },
      { onSuccess: (moved) => reveal(stopId, moved.routes), onError: () => follow({ stopId }) },
    );
  }

  return (
    <DragArea onDrop={drop}>
      <ListAndMap label="Routes" map={<PlanMap plan={plan} openIds={openIds} onSelect={reveal} />}>
        <Unassigned
          date={plan.date}
          items={plan.unassigned}
          count={plan.totals.unassigned}
          isFresh={routes.length === 0 && plan.unassigned.every(({ reason }) => reason === 'not_planned')}
          isLocked={Boolean(plan.optimizing)}
        />
        {routes.map((route, index) => (
          <PlannedRoute
            key={route.id}
            route={route}
            color={routeColor(index)}
            date={plan.date}
            clock={clock}
            isOpen={openIds.has(route.id)}
            setOpen={setOpen}
            onPress={setPressedId}
            onChange={setChangingId}
            onPrint={printRoute}
            isLocked={move.isPending || Boolean(plan.optimizing)}
          />
        ))}
        {plan.idleVehicles.map((vehicle) => (
          <IdleVehicle key={vehicle.id} plan={plan} vehicle={vehicle} onChange={setChangingId} />
        ))}
      </ListAndMap>
      {pressed && <MoveDialog plan={plan} stop={pressed} onMove={drop} onClose={() => setPressedId(null)} />}
      {changingId && <VanDialog plan={plan} vehicleId={changingId} onClose={() => setChangingId(null)} />}
      {printed && <RouteSheet route={printed} date={plan.date} />}
    </DragArea>
  );
}
