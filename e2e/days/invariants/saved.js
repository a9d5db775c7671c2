// 7. Nothing that a driver was shown as saved is dropped unless they are told.
import { expectSame, expectThat } from '../fault.js';
import { arrived, arrivedAt, MISTAKE, OFFICE } from '../world.js';
import { recordsOf } from './visits.js';

const SENT = /^(checkin|outcome|checkout|later|heading|break|break_end|collected)$/;

function checkSent({ world }, handset) {
  const { pending, refused } = handset.phone.state('outbox');
  expectSame(pending, 0, 'a phone with a signal sends all its work', handset.name);
  const unsent = world.actions.filter((tap) => tap.handset === handset && SENT.test(tap.type) && !tap.arrivedAt);
  const dropped = unsent
    .filter((tap) => !refused.some(({ at }) => at === tap.at))
    .map(({ type, at }) => `${type} at ${at}`);
  expectSame(dropped, [], 'a tap reaches the server, or is listed as refused', handset.name);

  const { atDoor } = handset.screen();
  const isThere = ({ stop, type, by }) => stop?.id === atDoor.id && by === handset.driver && type !== 'checkout';
  const last = atDoor && arrived(world, isThere).at(-1);
  const isUndone = last?.handset === handset && last.type === 'outcome' && last.at > atDoor.checkInAt;
  expectThat(!isUndone, 'an outcome never turns back into a check-in', handset.name);
}

function checkKept(world, stop, detail) {
  const taps = arrivedAt(world, stop, 'checkin', 'outcome', 'checkout').filter(({ by }) => by !== OFFICE);
  for (const tap of taps) {
    const about = `${tap.type} for ${stop.order.name} at ${tap.at}`;
    const isIt = ({ type, at, userName }) => type === tap.type && at === tap.at && userName === tap.by.name;
    expectSame(detail.events.filter(isIt).length, 1, "a tap is in its stop's history once", about);
    if (tap.isAfterDay) expectThat(detail.flags.includes('after_day'), "work after a route's day is flagged", about);
    if (tap.type !== 'outcome' || tap.isAfterDay || tap.reason === MISTAKE) continue;

    // The same report from a driver's two phones is one visit.
    const isKept = recordsOf(detail).some(({ status, driverId }) => status === tap.status && driverId === tap.by.id);
    expectThat(isKept, "a driver's outcome is on record, if only as an earlier visit", about);
  }

  const outcome = taps.find(({ type, at }) => type === 'outcome' && at === detail.outcomeAt);
  const next = outcome && taps.find(({ handset, at }) => handset === outcome.handset && at > outcome.at);
  if (next?.type !== 'checkout' || next.isAfterDay) return;
  const isKept = taps.some(({ type, at }) => type === 'checkout' && at === detail.checkOutAt);
  expectThat(isKept, 'a visit keeps its check-out', { order: stop.order.name, at: next.at, kept: detail.checkOutAt });
}

export async function savedWorkIsKept(day) {
  const { world, views, before } = day;
  for (const handset of day.handsets()) if (handset.isConnected()) checkSent(day, handset);
  const heardOf = world.actions.filter(
    ({ type, arrivedAt }) => /^(check|outcome)/.test(type) && arrivedAt > before?.at,
  );
  for (const stop of new Set(heardOf.map((action) => action.stop))) checkKept(world, stop, await views.detail(stop));
}
