// The same move as a drag, for a route that is far down the list or for anyone who can't drag.
import { NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { Dialog, DialogFooter } from '../../components/Dialog.jsx';
import { formatNumber } from '../../utils/format.js';
import { idleRoute } from './moves.js';

/** The positions that `stop` can take among `stops`, each named by its neighbour. */
function positionsAmong(stops, stop) {
  const now = stops.indexOf(stop);
  function describe(other, index) {
    if (other === stop) return 'Where it is now';
    return `${now >= 0 && now < index ? 'After' : 'Before'} stop ${other.number}, ${other.order.customerName}`;
  }
  const positions = stops.flatMap((other, index) =>
    other.state === 'ahead' ? { value: String(index), label: describe(other, index) } : [],
  );
  return now >= 0 ? positions : [...positions, { value: String(stops.length), label: 'Last' }];
}

/** `onMove(stopId, from, to)` is called as for a drop. */
export function MoveDialog({ plan, stop, onMove, onClose }) {
  const own = plan.routes.find((route) => route.id === stop.routeId);
  const from = { routeId: own.id, index: own.stops.indexOf(stop) };
  const vans = [...plan.routes, ...plan.idleVehicles.map(idleRoute)];
  const [{ vehicleId, index }, choose] = useState({ vehicleId: own.vehicleId, index: String(from.index) });
  const target = vans.find(({ vehicle }) => vehicle.id === vehicleId) ?? own;
  const positions = positionsAmong(target.stops, stop);
  const position = positions.find(({ value }) => value === index) ?? positions.at(-1);

  function move() {
    onMove(stop.id, from, { routeId: target.id, vehicleId: target.vehicle.id, index: Number(position.value) });
    onClose();
  }
  return (
    <Dialog title={`Move ${stop.order.customerName}`} onClose={onClose}>
      <NativeSelect
        label="Route"
        data-autofocus
        description={`This stop’s load is ${formatNumber(stop.order.load)}.`}
        value={target.vehicle.id}
        onChange={(event) => choose({ vehicleId: event.target.value })}
        data={vans.map(({ vehicle, load }) => ({
          value: vehicle.id,
          label: `${vehicle.name} (load ${formatNumber(load)} of ${formatNumber(vehicle.capacity)})`,
        }))}
      />
      <NativeSelect
        label="Position"
        data={positions}
        value={position.value}
        onChange={(event) => choose({ vehicleId, index: event.target.value })}
      />
      <DialogFooter onCancel={onClose} onClick={move}>
        Move
      </DialogFooter>
    </Dialog>
  );
}
