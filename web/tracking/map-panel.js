// Shows the map while the server gives a position. The map's code loads with the first one, and the page does
// without it if that fails.
import { SECOND } from '@route-manager/core/time';
import { draw, part } from './dom.js';

const RETRY_MS = 30 * SECOND;

let view, vanMap, loading;
let failedAt = null;

async function load(firstView) {
  try {
    const { createVanMap } = await import('./van-map.js');
    vanMap = await createVanMap(part('map-canvas'), part('map-recentre'), firstView);
    failedAt = null;
  } catch (error) {
    console.warn('The map could not be shown.', error);
    failedAt = performance.now();
  }
  loading = null;
  update();
}

function update() {
  const wanted = Boolean(view?.driverPos);
  const shown = wanted && failedAt === null;
  part('map').hidden = !shown;
  part('page').classList.toggle('with-map', shown);
  draw('map-note', shown && view.driverPos.approximate && 'Approximate location');
  draw('map-failure', wanted && !shown && "The map couldn't load, but the time above still updates.");
  if (vanMap) vanMap.show(shown ? view : null);
  else if (wanted && (failedAt === null || performance.now() - failedAt > RETRY_MS)) loading ??= load(view);
}

export function showMap(next) {
  view = next;
  update();
}
