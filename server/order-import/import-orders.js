// Takes a file's rows through the database a batch at a time, giving way to other requests between batches. Each batch
// is its own transaction, so an import that is cut short is completed by sending the file again.
import { setImmediate } from 'node:timers/promises';
import { findOrg } from '../accounts/orgs.js';
import { locateAddresses } from '../orders/locate.js';
import { insertOrders } from '../orders/queries.js';
import { dateIn } from '../util/org-time.js';
import { FIELDS } from './columns.js';
import { markByReference, markCalledOff, markImported, note, readyRows } from './duplicates.js';
import { headersKeyOf, heldOrderId, marksOf } from './keys.js';
import { createLookalikeMatcher } from './lookalikes.js';
import { mappingsOf, rememberMapping, rememberRows } from './queries.js';
import { unanswered } from './refusals.js';

export const STATUSES = ['ready', 'imported', 'duplicate', 'needs_pin', 'skipped', 'refused'];
const NOT_ON_MAP = 'This exact house is not on the map. Drop a pin for it, or add its coordinates to the file.';

async function locate({ services, org, columns }, rows) {
  const unplaced = () => rows.filter((row) => row.order.lat === null);
  const lookUp = async (some, addressOf) => {
    const spots = await locateAddresses(services, org.id, some.map(addressOf));
    some.forEach((row, i) => {
      if (spots[i]) Object.assign(row.order, { lat: spots[i].lat, lng: spots[i].lng });
      if (spots[i]?.level === 'pin') note(row, 'notice', 'Placed at the pin that was dropped for this address.');
    });
  };
  const sought = () => unplaced().filter((row) => !row.doubt);
  await lookUp(sought(), (row) => row.order.address);
  const inBuildings = sought().filter((row) => row.building !== row.order.address);
  await lookUp(inBuildings, (row) => row.building);
  for (const row of unplaced()) {
    const field = row.doubt ? 'lat' : 'address';
    row.status = 'needs_pin';
    row.order.id = heldOrderId(org.id, row.key);
    note(row, 'warning', row.doubt ?? NOT_ON_MAP, field, columns[field]);
  }
}

const originOf = ({ key, status, date, order }) => ({
  key,
  orderId: order.id,
  held: status === 'needs_pin',
  date: order.reference ? null : date,
  marks: order.reference ? null : marksOf(order),
});

/** Stores the ready ones among `rows`, and remembers which order each of them is. */
const store = ({ services, org }, rows) =>
  services.record.change(org.id, async (trx) => {
    const unsaved = rows.filter((row) => row.status !== 'duplicate');
    await markImported(trx, org.id, unsaved);
    const fresh = readyRows(rows);
    // A row that waits on someone's screen keeps the id that it has there, so that pinning it later adds nothing.
    const orders = fresh.map((row) => (row.wasHeld ? { ...row.order, id: heldOrderId(org.id, row.key) } : row.order));
    const stored = await insertOrders(trx, org.id, orders, services.now());
    fresh.forEach((row, i) => Object.assign(row, { status: 'imported', order: { id: stored[i].id, ...row.order } }));
    await rememberRows(trx, org.id, rows.map(originOf));
  });

const resultOf = ({ line, status, order, problems, building }) => ({
  line,
  status,
  order,
  problems,
  ...(status === 'needs_pin' && { building }),
});

/** Gives the reply without its rows, and `batches`: the rows' results, as JSON arrays. */
export async function importOrders(services, reader, { orgId, bytes, preview, date, onProgress, ...answers }) {
  const { db } = services;
  const org = await findOrg(db, orgId);
  const { timezone, depot } = org;
  const mappings = await mappingsOf(db, orgId);
  const options = { ...answers, timezone, depot, mappings, chosenDate: date ?? dateIn(timezone, services.now()) };
  onProgress({ stage: 'reading', done: 0, total: 0 });
  const read = await reader.read(bytes, options, (progress) => onProgress({ stage: 'reading', ...progress }));
  const { total, keys, batches: unread, ...file } = read;
  if (file.questions.length > 0 && !preview) throw unanswered(file.questions);
  if (!preview && (answers.columns || file.remembered)) {
    const headersKey = headersKeyOf(file.headers);
    await rememberMapping(db, orgId, headersKey, { ...mappings[headersKey], ...answers.columns }, services.now());
  }

  const context = { services, db, org, columns: file.columns, keys };
  const markLookalikes = createLookalikeMatcher(context);
  const counts = Object.fromEntries(STATUSES.map((status) => [status, 0]));
  const batches = [];
  let done = 0;
  for (const batch of unread) {
    const rows = JSON.parse(batch);
    await markImported(db, orgId, readyRows(rows));
    await markCalledOff(db, orgId, rows);
    const unknown = readyRows(rows);
    const referenced = unknown.filter(({ order }) => order.reference);
    await markByReference(context, referenced);
    await markLookalikes(readyRows(rows));
    await locate(context, readyRows(rows));
    await setImmediate();
    if (!preview && unknown.length > 0) await store(context, unknown);

    for (const row of rows) counts[row.status] += 1;
    batches.push(JSON.stringify(rows.map(resultOf)));
    done += rows.length;
    onProgress({ stage: preview ? 'locating' : 'saving', done, total });
    await setImmediate();
  }
  return { imported: counts.imported, counts, ...file, fields: FIELDS, batches };
}
