// 2-opt: drives a stretch of a route in the opposite order wherever that is cheaper. Roads may be one-way and windows
// may object, so a reversal that shortens the drive is timed in full before it is kept.

function reverseOnce(solution, vehicle, from) {
  const { drive } = solution.network;
  const { previous, next } = solution;
  const route = solution.routes[vehicle];
  const before = previous[route[from]];
  const cost = solution.costs[vehicle];
  let forwards = drive(before, route[from]) + drive(route[from], next[route[from]]);
  let backwards = 0;
  for (let to = from + 1; to < route.length; to++) {
    forwards += drive(route[to], next[route[to]]);
    backwards += drive(route[to], route[to - 1]);
    if (drive(before, route[to]) + backwards + drive(route[from], next[route[to]]) >= forwards) continue;
    const stretch = route.slice(from, to + 1).reverse();
    solution.setRoute(vehicle, route.toSpliced(from, stretch.length, ...stretch));
    if (solution.costs[vehicle] < cost) return true;
    solution.setRoute(vehicle, route);
  }
  return false;
}

export function twoOpt(solution, outOfTime) {
  solution.routes.forEach(({ length }, vehicle) => {
    for (let improved = true; improved;) {
      improved = false;
      for (let from = 0; from < length - 1 && !outOfTime(); from++) {
        if (reverseOnce(solution, vehicle, from)) improved = true;
      }
    }
  });
}
