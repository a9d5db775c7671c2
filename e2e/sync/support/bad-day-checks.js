// What must hold during and after any day, however bad. The checks read the drivers' ledgers, the server's tables and
// the phones' screens, and never the app's own bookkeeping.
import assert from 'node:assert/strict';
import { SECOND } from '@route-manager/core/time';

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
    ...(await rowsOf('locationPoints', 'driverId')).map((row) => ({ ...row, type: 'point', content: row.lat })),
  ];
  for (const row of await rowsOf('proofs', 'driverId'))
    records.push({ ...row, type: row.kind, content: await contentOf(row) });
  return records.map(({ type, stopId, content, at }) => ({
    type,
    stopId,
    content: content ?? undefined,
    at: Date.parse(at),
  }));
}

async function checkExactlyOnce(day, van) {
  const left = await recordsOf(day, van.driver.user.id);
  const slackMs = van.clockErrorMs === 0 ? 0 : LATE_REQUEST_MS;
  const take = (entry) => {
    const isSame = (record) => ['type', 'stopId', 'content'].every((field) => record[field] === entry[field]);
    const index = left.findIndex(
      (record) => isSame(record) && record.at >= entry.at && record.at <= entry.at + slackMs,
    );
    return index >= 0 && left.splice(index, 1);
  };
  left.sort((a, b) => a.at - b.at);
  for (const entry of van.ledger.filter(({ seen }) => seen === 'confirmed')) {
    assert.ok(
      take(entry),
      `Confirmed, but not on the server: ${JSON.stringify({ entry, left, outbox: van.phone.state('outbox') })}`,
    );
    day.tally('confirmed actions');
  }
  van.ledger.filter(({ seen }) => seen === 'unsure').forEach(take);
  assert.equal(left.length, 0, `Doubled, or never made: ${JSON.stringify(left)}`);
}

const deliveriesOf = (van) => van.ledger.filter(({ type, seen }) => type === 'Completed' && seen === 'confirmed');

async function checkDeliveriesStand({ admin }, van) {
  for (const { stopId, attempt } of deliveriesOf(van)) {
    const stop = await admin.get(`/stops/${stopId}`);
    assert.ok(
      stop.status === 'Completed' || stop.attempt > attempt,
      `A delivered stop is ${stop.status} on the server`,
    );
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
  const { routes } = await van.client.get(`/routes?date=${date}`);
  assert.deepEqual(outline(phone.allStops()), outline(routes.flatMap(({ stops }) => stops)));
  assert.deepEqual(phone.state('outbox'), { offline: false, pending: 0, refused: [] });
  const leftovers = [...phone.hardware.rows.keys()].filter((key) => /^(outbox|points)\//.test(key));
  assert.deepEqual([...leftovers, ...phone.hardware.files.keys()], [], 'Sent work is still on the phone');
  assert.deepEqual(phone.crashes, []);
}

/** No poll, restart or late reply may take a delivery off the screen. Only a reopen does. */
export function checkScreen(van) {
  if (!van.isSignedIn()) return;
  for (const { stopId, attempt } of deliveriesOf(van)) {
    const stop = van.phone.place({ id: stopId })?.stop;
    assert.ok(!stop || stop.status === 'Completed' || stop.attempt > attempt, `A delivery shows as ${stop?.status}`);
  }
}

export async function checkEndOfDay(day) {
  for (const check of [checkExactlyOnce, checkDeliveriesStand, checkAgreement]) {
    for (const van of day.vans) await check(day, van);
  }
  assert.deepEqual(await recordsOf(day, day.stranger.user.id), [], "Work went out under the next user's name");
}
