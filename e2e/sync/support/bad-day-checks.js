// What must hold during and after any day, however bad. The checks read the drivers' ledgers, the server's tables and
// the phones' screens, and never the app's own bookkeeping.
import assert from 'node:assert/strict';
import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';

// A wrong clock is corrected by a request's own header, so a request that is late by a few steps is off by as much.
const LATE_REQUEST_MS = 20 * SECOND;

async function recordsOf({ server, admin }, driverId) {
  const rowsOf = (table, column) =>
    server.services.db.selectFrom(table).selectAll().where(column, '=', driverId).execute();
  const contentOf = async (proof) => proof.text ?? (await admin.get(`/proofs/${proof.id}/file`)).toString('latin1');
  const records = [
    ...(await rowsOf('stopEvents', 'userId')).map((row) => ({
      ...row,
      type: row.status ?? row.type,
      content: row.code,
    })),
    ...(await rowsOf('routeEvents', 'userId')),
    ...(await rowsOf('locationPoints', 'driverId')).map((row) => ({ ...row, type: 'point', content: row.lat })),
  ];
  for (const row of await rowsOf('proofs', 'driverId'))
    records.push({ ...row, type: row.kind, content: await contentOf(row) });
  return records.map(({ type, stopId, content, at }) => ({
    type,
    stopId: stopId ?? undefined,
    content: content ?? undefined,
    at: Date.parse(at),
  }));
}

// A phone keeps no copies of points, and gives up its other copies at sign-out and on a full disk.
const mayBeLost = ({ restores }, { lostCopiesAt }, { type, at }) =>
  restores.some(
    (restore) => at <= restore.at && (type === 'point' || (at <= lostCopiesAt && restore.from <= lostCopiesAt)),
  );

const isSure = (day, van, entry) => entry.seen === 'confirmed' && !mayBeLost(day, van, entry);

async function checkExactlyOnce(day, van) {
  const left = await recordsOf(day, van.driver.user.id);
  const slackMs = van.lostTrackOfTime
    ? Infinity
    : Number(van.hadWrongClock) * LATE_REQUEST_MS + Number(van.startedOnChangedClock) * MINUTE;
  if (van.lostTrackOfTime) day.tally('phones whose times could not be known');
  const take = (entry) => {
    const isSame = (record) => ['type', 'stopId', 'content'].every((field) => record[field] === entry[field]);
    const index = left.findIndex((record) => isSame(record) && Math.abs(record.at - entry.at) <= slackMs);
    return index >= 0 && left.splice(index, 1);
  };
  left.sort((a, b) => a.at - b.at);
  for (const entry of van.ledger.filter((each) => isSure(day, van, each))) {
    assert.ok(
      take(entry),
      `Confirmed, but not on the server: ${JSON.stringify({ entry, left, outbox: van.phone.state('outbox') })}`,
    );
    day.tally('confirmed actions');
  }
  van.ledger.filter((entry) => entry.seen !== 'withdrawn' && !isSure(day, van, entry)).forEach(take);
  assert.equal(left.length, 0, `Doubled, or never made: ${JSON.stringify(left)}`);
}

const deliveriesOf = (day, van) => van.ledger.filter((entry) => entry.type === 'Completed' && isSure(day, van, entry));

// A restore takes the count of attempts back, so only the time then tells of a later reopen.
const stands = ({ restores }, stop, { attempt, at }) =>
  stop.status === 'Completed' || stop.attempt > attempt || (restores.length > 0 && Date.parse(stop.reopenedAt) > at);

async function checkDeliveriesStand(day, van) {
  for (const entry of deliveriesOf(day, van)) {
    const stops = day.server.services.db.selectFrom('stops').innerJoin('orders', 'orders.id', 'stops.orderId');
    const stop = await stops
      .selectAll('stops')
      .select('needsNewDate')
      .where('stops.id', '=', entry.stopId)
      .executeTakeFirst();
    assert.ok(stands(day, stop, entry), `A delivered stop is ${stop.status} on the server`);
    assert.ok(stop.status !== 'Completed' || !stop.needsNewDate, 'A delivered order waits for a new date');
  }
}

const outline = (stops) =>
  Object.fromEntries(
    stops.map(({ id, routeId, seq, status, attempt, checkInAt, outcomeAt, checkOutAt, order: { address } }) => [
      id,
      { routeId, seq, status, attempt, checkInAt, outcomeAt, checkOutAt, address },
    ]),
  );

async function checkAgreement({ date }, van) {
  const { phone } = van;
  const { route, otherRoutes } = phone.state('routes');
  const { routes } = await van.client.get(`/routes?date=${date}`);
  assert.deepEqual(outline(phone.allStops()), outline(routes.flatMap(({ stops }) => stops)));
  for (const { id, said } of routes.filter(({ stops }) => stops.length > 0)) {
    const shown = [route, ...otherRoutes].find((each) => each?.id === id);
    if (shown) assert.deepEqual(shown.said, said);
  }
  assert.deepEqual(phone.state('outbox'), { offline: false, pending: 0, refused: [] });
  const leftovers = [...phone.hardware.rows.keys()].filter((key) => /^(outbox|points)\//.test(key));
  assert.deepEqual(leftovers, [], 'Sent work is still in the outbox');
  assert.deepEqual(phone.crashes, []);
}

/** No poll, restart or late reply may take a delivery off the screen. Only a reopen does. */
export function checkScreen(day, van) {
  if (!van.isSignedIn()) return;
  for (const entry of deliveriesOf(day, van)) {
    const stop = van.phone.place({ id: entry.stopId })?.stop;
    assert.ok(!stop || stands(day, stop, entry), `A delivery shows as ${stop?.status}`);
  }
}

async function checkNothingIsLeft(day) {
  await day.wait(49 * HOUR);
  for (const { phone } of day.vans) {
    const copies = [...phone.hardware.rows.keys()].filter((key) => key.startsWith('copies/'));
    assert.deepEqual([...copies, ...phone.hardware.files.keys()], [], 'Sent work is on the phone after two days');
  }
}

export async function checkEndOfDay(day) {
  for (const check of [checkExactlyOnce, checkDeliveriesStand, checkAgreement]) {
    for (const van of day.vans) await check(day, van);
  }
  assert.deepEqual(await recordsOf(day, day.stranger.user.id), [], "Work went out under the next user's name");
  await checkNothingIsLeft(day);
}
