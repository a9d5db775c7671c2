/**
 * The search hands whole routes between interchangeable vehicles as it goes. This gives each route back to the vehicle
 * that had most of its jobs in `former`, so that a replan does not swap two drivers' days for nothing.
 */
export function withFamiliarVehicles(routes, former, kinds) {
  const formerVehicle = new Map(former.flatMap((route, vehicle) => route.map((job) => [job, vehicle])));
  const matches = routes.flatMap((route, from) => {
    const shared = new Map();
    for (const to of route.map((job) => formerVehicle.get(job))) {
      if (kinds[to] === kinds[from]) shared.set(to, (shared.get(to) ?? 0) + 1);
    }
    return [...shared].map(([to, count]) => ({ from, to, count }));
  });

  const dealt = routes.map(() => null);
  const waiting = new Set(routes.keys());
  for (const { from, to } of matches.sort((a, b) => b.count - a.count)) {
    if (!dealt[to] && waiting.delete(from)) dealt[to] = routes[from];
  }
  for (const from of [...waiting].filter((vehicle) => routes[vehicle].length > 0)) {
    dealt[dealt.findIndex((route, to) => !route && kinds[to] === kinds[from])] = routes[from];
  }
  return dealt.map((route) => route ?? []);
}
