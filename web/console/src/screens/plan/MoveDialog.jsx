// The same move as a drag, for a route that is far down the list or for anyone who can't drag.
import { Group, NativeSelect, Stack } from '@mantine/core';
import { useState } from 'react';
import { Press } from '../../components/Buttons.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { formatNumber } from '../../utils/format.js';

/** The positions that `stop` can take among `stops`, each named by its neighbour. */
function positionsAmong(stops, stop) {
  const now = stops.indexOf(stop);
  const describe = (other, index) =>
    other === stop ? 'where it is now' : `${now >= 0 && now < index ? 'after' : 'before'} ${other.order.customerName}`;
  const positions = stops.flatMap((other, index) =>
    other.status === 'Pending' ? { value: String(index), label: `${index + 1}: ${describe(other, index)}` } : [],
  );
  return now >= 0 ? positions : [...positions, { value: String(stops.length), label: `${stops.length + 1}: last` }];
}

/** `onMove(stopId, from, to)` is called as for a drop. */
export function MoveDialog({ plan, stop, onMove, onClose }) {
  const own = plan.routes.find((route) => route.id === stop.routeId);
  const from = { routeId: own.id, index: own.stops.indexOf(stop) };
  const vans = [...plan.routes, ...plan.idleVehicles.map((vehicle) => ({ id: null, vehicle, stops: [], load: 0 }))];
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
      <Stack gap="sm">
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
        <Group justify="end" gap="xs" mt="xs">
          <Press onClick={onClose}>Cancel</Press>
          <Press main onClick={move}>
            Move
          </Press>
        </Group>
      </Stack>
    </Dialog>
  );
}
