// Roads, street map and addresses.
import { straightLineLeg } from '@route-manager/core/geo';

export function createMaps() {
  return {
    legs: async (pairs) => pairs.map(([from, to]) => straightLineLeg(from, to)),
    async matrix(points) {
      const legs = points.flatMap((from) => points.map((to) => straightLineLeg(from, to)));
      return {
        size: points.length,
        seconds: Int32Array.from(legs, (leg) => leg.seconds),
        metres: Int32Array.from(legs, (leg) => leg.metres),
        estimated: true,
      };
    },
    path: async (points) => points.map(({ lat, lng }) => [lng, lat]),
    suggest: async () => [],
    findHouse: async () => null,
    close() {},
  };
}
