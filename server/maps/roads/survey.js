// Chooses which legs of a table to ask the router for. A search from one point to all the others covers the whole
// region, so in a large table only a few hubs get one, and every other point is asked about its own neighbourhood.
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { distanceM } from '@route-manager/core/geo';
import { sum } from '../../util/collections.js';
import { keyOf } from './known-legs.js';
import { eachRow, JOINED, UNKNOWN, UNREACHABLE } from './table.js';

/** Up to this many points, every one is a hub. */
export const SMALL_TABLE = 300;
const HUBS = 20;
const GROUP = 40;
const NEIGHBOURS = 300;
/** A point with fewer known legs than this has not been planned before. So few are also quickest asked one by one. */
const FEW_LEGS = 3;
/** An urgent order has a table for each van, and most vans are far from it. */
const URGENT_WITHIN_M = 3000;
/** A hub that lacks fewer legs than this, as after one more order, is not searched from again: they are guessed. */
const WORTH_A_SEARCH = 0.02;

const timedFrom = ({ onRoad, at }, from) => onRoad.reduce((count, to) => count + Number(at(from, to) >= 0), -1);

/** The points whose legs to all the others are asked for. `depots` always are. */
export function hubsOf(table, { depots, isUrgent }) {
  const { points, onRoad } = table;
  const withDepots = (rows) => [...new Set([...depots, ...rows])];
  if (isUrgent) return depots;
  if (onRoad.length <= SMALL_TABLE) return onRoad;
  // Drawn by lot, but the same lot each time, so that one more order finds its hubs' legs known.
  const lots = points.map((point) => crc32(keyOf(point)));
  return withDepots(onRoad.toSorted((a, b) => lots[a] - lots[b]).slice(0, HUBS));
}

/** A `{ sources, targets }` block for the hubs' unknown legs, and one that `isCheck` of who can get back to a depot. */
export function hubBlocks({ onRoad, at }, { hubs, depots, isUrgent }) {
  const lacking = (hub) => onRoad.filter((to) => [UNKNOWN, JOINED].includes(at(hub, to))).length;
  // A depot's missing legs are asked for afterwards, one by one, and each then queues behind other orgs' blocks.
  const isWanted = (hub) =>
    (depots.includes(hub) && lacking(hub) > FEW_LEGS) || (!isUrgent && lacking(hub) > WORTH_A_SEARCH * onRoad.length);
  const searched = new Set(hubs.filter(isWanted));
  const isUnchecked = (from) => !searched.has(from) && depots.some((depot) => at(from, depot) === UNKNOWN);
  const unchecked = onRoad.filter(isUnchecked);
  const targets = onRoad.filter((to) => [...searched].some((hub) => at(hub, to) < UNREACHABLE));
  return [
    { sources: [...searched], targets },
    { sources: unchecked.length > FEW_LEGS ? unchecked : [], targets: depots, isCheck: true },
  ].filter(({ sources }) => sources.length > 0);
}

/** Halves `rows` across their longer side until each part is small. */
function groupsOf(points, rows) {
  if (rows.length <= GROUP) return rows.length > 0 ? [rows] : [];
  const [northwards, eastwards] = ['lat', 'lng'].map((axis) => {
    const sorted = rows.toSorted((a, b) => points[a][axis] - points[b][axis]);
    const first = points[sorted[0]];
    return { sorted, span: distanceM(first, { ...first, [axis]: points[sorted.at(-1)][axis] }) };
  });
  const { sorted } = northwards.span > eastwards.span ? northwards : eastwards;
  return [sorted.slice(0, sorted.length >> 1), sorted.slice(sorted.length >> 1)].flatMap((half) =>
    groupsOf(points, half),
  );
}

/** `{ sources, targets, withinM }` blocks, from each point whose neighbourhood is not known yet. */
export async function neighbourhoodBlocks(table, { isUrgent }) {
  const { points, onRoad } = table;
  if (onRoad.length <= SMALL_TABLE && !isUrgent) return [];
  const unsurveyed = [];
  await eachRow(onRoad, (row) => timedFrom(table, row) < FEW_LEGS && unsurveyed.push(row));
  const isWanted = new Set(unsurveyed);
  const blocks = [];
  const groups = groupsOf(points, onRoad).map((group) => group.filter((row) => isWanted.has(row)));
  for (const sources of groups.filter((group) => group.length > 0)) {
    const mean = (axis) => sum(sources, (row) => points[row][axis]) / sources.length;
    const centre = { lat: mean('lat'), lng: mean('lng') };
    const away = points.map((point) => distanceM(centre, point));
    const near = onRoad.toSorted((a, b) => away[a] - away[b]).slice(0, NEIGHBOURS);
    const targets = [...new Set([...near, ...sources])];
    const withinM = 1.3 * Math.max(400, ...targets.map((row) => away[row]));
    blocks.push({ sources, targets, withinM: isUrgent ? URGENT_WITHIN_M : withinM });
    await setImmediate();
  }
  return blocks;
}
