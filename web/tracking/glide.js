// Moves something smoothly from one position to the next, taking about as long as the next one took to come.
import { distanceM } from '@route-manager/core/geo';
import { SECOND } from '@route-manager/core/time';

const SHORTEST_MS = SECOND;
const LONGEST_MS = 5 * SECOND;
// Sliding any further would draw a drive that never happened.
const FURTHEST_M = 1500;

const prefersStillness = matchMedia('(prefers-reduced-motion: reduce)');

/** `place({ lat, lng })` is called on every frame. */
export function createGlide(place) {
  let position = null;
  let lastMoveAt = 0;
  let frame;

  function put(next) {
    position = next;
    place(next);
  }

  function jump(to) {
    cancelAnimationFrame(frame);
    lastMoveAt = performance.now();
    put(to);
  }

  function slide(to) {
    if (!position || prefersStillness.matches || distanceM(position, to) > FURTHEST_M) return jump(to);
    const from = position;
    const duration = Math.min(LONGEST_MS, Math.max(SHORTEST_MS, performance.now() - lastMoveAt));
    jump(from);
    const step = () => {
      const done = Math.min(1, (performance.now() - lastMoveAt) / duration);
      put({ lat: from.lat + (to.lat - from.lat) * done, lng: from.lng + (to.lng - from.lng) * done });
      if (done < 1) frame = requestAnimationFrame(step);
    };
    step();
  }

  return { jump, slide };
}
