/**
 * The route with its stops in the order that they were and will be served, which a driver can change. Each keeps the
 * `number` that it has in the planned sequence, as on the phone. A draft has no `upcoming`.
 */
export function inRunningOrder(route) {
  const numbered = route.stops.map((stop, index) => ({ ...stop, number: index + 1 }));
  if (!route.upcoming) return { ...route, stops: numbered };
  const turns = new Map(route.upcoming.map((id, turn) => [id, turn]));
  const turnOf = (stop) => turns.get(stop.id) ?? (stop.status === 'Pending' ? Infinity : -1);
  const byTurn = (a, b) => turnOf(a) - turnOf(b) || Date.parse(a.checkInAt) - Date.parse(b.checkInAt) || 0;
  return { ...route, stops: numbered.sort(byTurn) };
}

export const runningLate = (stops) => stops.filter((stop) => stop.late && stop.status === 'Pending').length;
