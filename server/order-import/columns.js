// The fields that a file can hold, and which of its columns is which.
import { refusal } from '../util/errors.js';
import { foldText } from '../util/fold-text.js';
import { quoted } from './refusals.js';

const define = (field, label, names, required = false) => ({ field, label, required, names: names.split(', ') });

// A field is known by its own name and label too. Where a file has several of its names, the earliest here wins.
const DEFINED = [
  define(
    'reference',
    'Reference',
    'order id, order number, order no, order reference, order ref, order, ref, external id, id, commande, referencia, referenz',
  ),
  define(
    'customerName',
    'Customer name',
    'recipient name, contact name, full name, customer, recipient, name, client, first name, nom, destinataire, nombre, cliente, nome, kunde, naam',
    true,
  ),
  define('lastName', 'Last name', 'surname, family name'),
  define(
    'company',
    'Company',
    'location name, company name, business name, organisation, organization, societe, firma',
  ),
  define(
    'customerEmail',
    'Email',
    'email address, recipient email, recipient email address, contact email, mail, courriel, correo',
  ),
  define(
    'customerPhone',
    'Phone',
    'phone number, recipient phone, recipient phone number, contact phone, telephone, mobile, mobile number, cell, tel, portable, telefono, telefon, telefoon',
  ),
  define(
    'address',
    'Address',
    'delivery address, shipping address, full address, address line 1, address 1, address 1&2, street address, street, adresse, direccion, indirizzo, adres, strasse, straße',
    true,
  ),
  define('houseNumber', 'House number', 'house no, street number, hausnummer, huisnummer'),
  define('address2', 'Address line 2', 'address 2, apartment, apt, suite'),
  define('city', 'City', 'town, ville, ciudad, citta, ort, stadt, plaats'),
  define('state', 'State', 'province, county, state code'),
  define('postcode', 'Postcode', 'zip, zip code, postal code, code postal, codigo postal, plz'),
  define('country', 'Country', 'country code, pays, pais, land'),
  define('lat', 'Latitude', 'latitud'),
  define('lng', 'Longitude', 'lon, long, longitud'),
  define('date', 'Date', 'delivery date, date de livraison, fecha, datum'),
  define(
    'windowStart',
    'Window start',
    'time window from, time window start, window from, earliest time, earliest, start time, time from, deliver after, complete after, start, from, debut, desde, von',
  ),
  define(
    'windowEnd',
    'Window end',
    'time window to, time window end, window to, latest time, latest, end time, time to, deliver before, complete before, end, to, fin, hasta, bis',
  ),
  define(
    'window',
    'Window (from - to)',
    'time window, delivery window, delivery slot, delivery time, time slot, slot, creneau',
  ),
  define(
    'serviceMin',
    'Service minutes',
    'service time, service duration, time at stop, stop duration, duration, duree, duracion, dauer',
  ),
  define('load', 'Load', 'load 1, weight, quantity, qty, boxes, totes, poids, peso, gewicht'),
  define('barcodes', 'Barcodes', 'barcode, item barcodes, tracking number, code barres, codes barres'),
  define('needs', 'Needs', 'skills, required skills, vehicle features, requirements, requires'),
  define('urgent', 'Urgent', 'priority, priorite, prioridad, prioritat'),
  define('type', 'Order type', 'stop type, type of stop, task type'),
  define(
    'notes',
    'Notes',
    'note, customer note, driver notes, delivery notes, instructions, delivery instructions, comments, comment, remarks, remarques, notas, bemerkung',
  ),
  define('status', 'Order status', 'financial status'),
  define('cancelled', 'Cancelled', 'cancelled at, canceled at, canceled'),
  define('fulfilment', 'Fulfilment', 'fulfillment status, fulfilment status'),
];

export const FIELDS = DEFINED.map(({ field, label, required }) => ({ field, label, required }));

// "Weight (kg)" is a weight, but "Duration (hours)" is not a number of minutes.
const UNIT = /[([](?!(?:h|hrs?|hours?|s|secs?|seconds?)[)\]])[^()[\]]*[)\]]/g;
const LONGEST_NAME = 100;

const keyOf = (header) =>
  foldText(header.slice(0, LONGEST_NAME))
    .replace(/^(.*)\((shipping|billing)\)$/, '$2$1')
    .replace(UNIT, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const KEYS = new Map(DEFINED.map(({ field, label, names }) => [field, [field, label, ...names].map(keyOf)]));

// A shop says whose each of these is, as in "Shipping City" or "City (Billing)".
export const CONTACT = ['customerEmail', 'customerPhone'];
const POSTAL = 'customerName lastName company address houseNumber address2 city state postcode country'.split(' ');
const PERSONAL = [...CONTACT, ...POSTAL];
const keysOn = (side, field) => (PERSONAL.includes(field) ? KEYS.get(field).map((key) => side + key) : []);
const ALL_KEYS = new Set(
  [...KEYS].flatMap(([field, keys]) => [...keys, ...keysOn('shipping', field), ...keysOn('billing', field)]),
);

export const isKnownHeader = (header) => ALL_KEYS.has(keyOf(header));

/** A column that describes one item of an order. */
export const isItemHeader = (header = '') => /^(lineitem|item|product|sku$|quantity|qty)/.test(keyOf(header));

const hasAny = (headers, keys) => headers.some((header) => keys.includes(keyOf(header)));

/** A list of deliveries may have a "Shipping address" too, but it has no "Shipping name" or "Billing name". */
export const isShopExport = (headers) =>
  hasAny(headers, [...keysOn('shipping', 'customerName'), ...keysOn('billing', 'customerName'), 'lineitemname']);

function headerFor(headers, keys) {
  const theirs = headers.map(keyOf);
  return headers[theirs.indexOf(keys.find((key) => theirs.includes(key)))];
}

/** The names that a field goes by in a file with these headers, the likeliest first. */
function keysFor(field, headers) {
  const isShop = isShopExport(headers);
  const shipsElsewhere = hasAny(headers, [...KEYS.get('address'), ...keysOn('shipping', 'address')]);
  const billed = CONTACT.includes(field) || !shipsElsewhere ? keysOn('billing', field) : [];
  const [shipped, plain] = [keysOn('shipping', field), KEYS.get(field)];
  const keys = isShop ? [...shipped, ...billed, ...plain] : [...plain, ...shipped, ...billed];

  const hasLastName = hasAny(headers, [
    ...KEYS.get('lastName'),
    ...keysOn('shipping', 'lastName'),
    ...keysOn('billing', 'lastName'),
  ]);
  if (field === 'customerName') {
    const firstNames = hasLastName ? keys.filter((key) => key.endsWith('firstname')) : [];
    return [...firstNames, ...keys, ...KEYS.get('company')];
  }
  if (!isShop) return field === 'fulfilment' ? [] : keys;
  // Shopify's "Name" is the order's number, and its "Id" one that nobody sees. A count of items is no load.
  if (field === 'reference') return keys.toSpliced(keys.indexOf('id'), 0, 'name');
  return field === 'load' ? keys.filter((key) => !isItemHeader(key)) : keys;
}

function findHeader(headers, field, wanted) {
  const found =
    headers.find((header) => header === wanted) ?? headers.find((header) => keyOf(header) === (keyOf(wanted) || null));
  if (found) return found;
  throw refusal.invalid([{ field: `columns.${field}`, message: `names ${quoted(wanted)}, which is not in the file` }]);
}

/** Each field's header. `chosen` holds the planner's choices, where null or '' leaves a field out; the rest go by name. */
export function mapColumns(headers, chosen) {
  const columns = {};
  for (const [field, wanted] of Object.entries(chosen)) if (wanted) columns[field] = findHeader(headers, field, wanted);
  for (const field of KEYS.keys()) {
    const free = headers.filter((header) => !Object.values(columns).includes(header));
    const header = !(field in chosen) && headerFor(free, keysFor(field, headers));
    if (header) columns[field] = header;
  }
  return columns;
}

/** The billing columns that can stand in for `columns`, or none when the file has no billing address besides. */
export function billingColumns(headers, columns, chosen) {
  const isLeftOut = (field) => field in chosen && !chosen[field];
  const found = PERSONAL.map((field) => [field, !isLeftOut(field) && headerFor(headers, keysOn('billing', field))]);
  const billing = Object.fromEntries(found.filter(([, header]) => header));
  return billing.address && billing.address !== columns.address ? billing : {};
}

export function askForColumns(columns) {
  const missing = FIELDS.filter(({ field, required }) => required && !columns[field]);
  if (missing.length === 0) return null;
  const names = missing.map(({ label }) => label.toLowerCase()).join(' and the ');
  const message = `Choose which column holds the ${names}, or name the columns as the template does.`;
  return { code: 'columns_needed', option: 'columns', message, choices: [] };
}
