// 3. A finished visit's record never changes, and names who did it and where.
import { isDeepStrictEqual } from 'node:util';
import { expectSame, expectThat } from '../fault.js';
import { arrivedAt, MISTAKE, OFFICE } from '../world.js';

const SHOWN = ['customerName', 'address', 'lat', 'lng', 'windowStart', 'windowEnd', 'barcodes'];

const only = (object, fields) => Object.fromEntries(fields.map((field) => [field, object[field]]));
const isVisit = ({ status, rescheduleReason }) => /Completed|Rescheduled/.test(status) && rescheduleReason !== MISTAKE;
export const recordsOf = (detail) => [...(detail.earlierVisits ?? []), detail].filter(isVisit);

/** A visit may be begun on one of a driver's phones and finished on the other, and either may be the one that counts. */
function tapsOf(world, outcome) {
  const checkIns = arrivedAt(world, outcome.stop, 'checkin').filter(
    ({ by, at }) => by === outcome.by && at < outcome.at,
  );
  return [outcome, ...checkIns];
}

function checkRecord(world, stop, record) {
  const about = `${stop.order.name}, ${record.status} at ${record.outcomeAt}`;
  const isIt = ({ status, at }) => status === record.status && [record.outcomeAt, record.checkInAt].includes(at);
  const outcomes = arrivedAt(world, stop, 'outcome').filter(({ isAfterDay }) => !isAfterDay);
  // An outcome is never dated before its check-in, which another phone may have made later.
  const outcome =
    outcomes.find(isIt) ?? outcomes.find(({ at }) => at < record.checkInAt && record.checkInAt === record.outcomeAt);
  expectThat(outcome, 'every visit on record was made, on its day', about);
  expectSame(record.rescheduleReason, outcome.reason ?? null, 'a miss keeps its reason', about);
  if (outcome.by === OFFICE) {
    expectThat(record.recordedBy && !record.driverId, "the office's outcome is recorded as its own", about);
    return outcome;
  }

  const taps = tapsOf(world, outcome);
  expectSame(record.driverId, outcome.by.id, 'a visit names the driver who made it', about);
  const shown = taps.map((tap) => only(tap.shown, SHOWN));
  const kept = only(record.order, SHOWN);
  const isAsShown = shown.some((order) => isDeepStrictEqual(order, kept));
  expectThat(isAsShown, "a visit keeps the order as its driver's phone showed it", { about, kept, shown: shown[0] });
  return outcome;
}

async function checkCredit({ world, views }, stop, detail, outcome) {
  const about = stop.order.name;
  const row = (await views.results()).find((each) => each['Stop id'] === stop.id);
  const printed = { address: row?.Address, window: row?.['Window start'] };
  const window = detail.order.windowStart.slice(0, 19).replace('T', ' ');
  expectSame(
    printed,
    { address: detail.order.address, window },
    "the results give a visit's own address and window",
    about,
  );
  if (outcome.by === OFFICE) return;

  const credited = [detail.driver.displayName, row.Driver];
  expectSame(
    credited,
    [outcome.by.name, outcome.by.name],
    'the panel and the results credit the driver who came',
    about,
  );
  const taps = tapsOf(world, outcome);
  const vans = taps.map(({ van }) => van.name);
  const named = [detail.vehicle.name, row.Van];
  expectThat(
    named.every((name) => vans.includes(name)),
    'a visit names the van that came',
    { about, named, vans },
  );

  const isOld = ({ addressOnArrival }) => addressOnArrival !== detail.order.address;
  const isFlagged = detail.flags.includes('old_address');
  expectThat(isFlagged || !taps.every(isOld), 'a visit to an address that had been changed is flagged', about);
}

export async function visitsNeverChange(day) {
  const { world, views, touched, memory } = day;
  const seen = (memory.visits ??= new Map());
  for (const stop of world.stops.values()) {
    if (!touched.has(stop.order) || arrivedAt(world, stop, 'outcome').length === 0) continue;
    const detail = await views.detail(stop);
    const records = new Map();
    for (const record of recordsOf(detail)) {
      const outcome = checkRecord(world, stop, record);
      if (record === detail) await checkCredit(day, stop, detail, outcome);
      records.set(outcome, { ...only(record, ['checkInAt', 'outcomeAt', 'vehicleId']), ...only(record.order, SHOWN) });
    }
    for (const [outcome, record] of seen.get(stop) ?? []) {
      // A driver's own outcome replaces the office's.
      if (outcome.by === OFFICE && !records.has(outcome)) continue;
      expectSame(records.get(outcome), record, "a visit's record never changes", `${stop.order.name} at ${outcome.at}`);
    }
    seen.set(stop, records);
  }
}
