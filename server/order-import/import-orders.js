// Takes a file's rows through the database a batch at a time, giving way to other requests between batches. Each batch
// is its own transaction, so an import that is cut short is completed by sending the file again.
import { setImmediate } from 'node:timers/promises';
import { findOrg } from '../accounts/orgs.js';
import { locateAddresses } from '../orders/locate.js';
import { insertOrders } from '../orders/queries.js';
import { dateIn } from '../org-time.js';
import { FIELDS } from './columns.js';
import { createHandMatcher, markImported, note, readyRows } from './duplicates.js';
import { rememberRows } from './queries.js';
import { unanswered } from './refusals.js';

export const STATUSES = ['ready', 'imported', 'duplicate', 'needs_pin', 'refused'];

async function locate({ services, org, columns }, rows) {
  const unplaced = () => rows.filter((row) => row.order.lat === null);
  const lookUp = async (some, addressOf) => {
    const places = await locateAddresses(services, org.id, some.map(addressOf));
    some.forEach((row, i) => Object.assign(row.order, places[i] && { lat: places[i].lat, lng: places[i].lng }));
  };
  await lookUp(unplaced(), (row) => row.order.address);
  const inBuildings = unplaced().filter((row) => row.building !== row.order.address);
  await lookUp(inBuildings, (row) => row.building);
  for (const row of unplaced()) {
    row.status = 'needs_pin';
    const message = 'This exact house is not on the map. Drop a pin for it, or add its coordinates to the file.';
    note(row, 'warning', message, 'address', columns.address);
  }
}

const store = ({ services, org }, rows) =>
  services.record.change(org.id, async (trx) => {
    await markImported(trx, org.id, rows);
    const fresh = readyRows(rows);
    if (fresh.length === 0) return;
    const orders = fresh.map((row) => row.order);
    const stored = await insertOrders(trx, org.id, orders, services.now());
    fresh.forEach((row, i) => Object.assign(row, { status: 'imported', order: { id: stored[i].id, ...row.order } }));
    await rememberRows(trx, org.id, fresh);
  });

/** Gives the reply without its rows, and `batches`: the rows' results, as JSON arrays. */
export async function importOrders(services, reader, { orgId, bytes, preview, date, onProgress, ...answers }) {
  const { db } = services;
  const org = await findOrg(db, orgId);
  const options = { ...answers, timezone: org.timezone, chosenDate: date ?? dateIn(org.timezone, services.now()) };
  onProgress({ stage: 'reading', done: 0, total: 0 });
  const file = await reader.read(bytes, options, (progress) => onProgress({ stage: 'reading', ...progress }));
  const { headers, columns, questions, total } = file;
  if (questions.length > 0 && !preview) throw unanswered(questions);

  const context = { services, db, org, columns };
  const markEnteredByHand = createHandMatcher(context);
  const counts = Object.fromEntries(STATUSES.map((status) => [status, 0]));
  const batches = [];
  let done = 0;
  for (const batch of file.batches) {
    const rows = JSON.parse(batch);
    await markImported(db, orgId, readyRows(rows));
    await markEnteredByHand(readyRows(rows));
    await locate(context, readyRows(rows));
    await setImmediate();
    if (!preview && readyRows(rows).length > 0) await store(context, readyRows(rows));

    for (const row of rows) counts[row.status] += 1;
    batches.push(JSON.stringify(rows.map(({ line, status, order, problems }) => ({ line, status, order, problems }))));
    done += rows.length;
    onProgress({ stage: preview ? 'locating' : 'saving', done, total });
    await setImmediate();
  }

  const ignored = headers.filter((header) => !Object.values(columns).includes(header));
  return { imported: counts.imported, counts, headers, columns, ignored, fields: FIELDS, questions, batches };
}
