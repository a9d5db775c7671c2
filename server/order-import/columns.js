// The fields that a file can hold, and which of its columns is which.
import { refusal } from '../errors.js';
import { foldText } from '../fold-text.js';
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
    'recipient name, contact name, full name, customer, recipient, name, client, location name, company, first name, nom, destinataire, nombre, cliente, nome, kunde, naam',
    true,
  ),
  define('lastName', 'Last name', 'surname, family name'),
  define(
    'customerEmail',
    'Email',
    'email address, recipient email, recipient email address, contact email, mail, courriel, correo',
  ),
  define(
    'address',
    'Address',
    'delivery address, shipping address, full address, address line 1, address 1, street address, street, adresse, direccion, indirizzo, adres, strasse, straße',
    true,
  ),
  define('houseNumber', 'House number', 'house no, street number, hausnummer, huisnummer'),
  define('address2', 'Address line 2', 'apartment, apt, suite'),
  define('city', 'City', 'town, ville, ciudad, citta, ort, stadt, plaats'),
  define('state', 'State', 'province, county'),
  define('postcode', 'Postcode', 'zip, zip code, postal code, code postal, codigo postal, plz'),
  define('country', 'Country', 'pays, pais, land'),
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
  define('window', 'Window (from - to)', 'time window, delivery window, time slot, creneau'),
  define(
    'serviceMin',
    'Service minutes',
    'service time, service duration, time at stop, stop duration, duration, duree, duracion, dauer',
  ),
  define('load', 'Load', 'load 1, weight, quantity, qty, boxes, poids, peso, gewicht'),
  define('barcodes', 'Barcodes', 'barcode, item barcodes, tracking number, code barres, codes barres'),
  define('urgent', 'Urgent', 'priority, priorite, prioridad, prioritat'),
  define('type', 'Order type', 'stop type, type of stop, task type'),
  define(
    'notes',
    'Notes',
    'note, driver notes, delivery notes, instructions, delivery instructions, comments, comment, remarks, remarques, notas, bemerkung',
  ),
];

export const FIELDS = DEFINED.map(({ field, label, required }) => ({ field, label, required }));

// "Weight (kg)" is a weight, but "Duration (hours)" is not a number of minutes.
const UNIT = /[([](?!(?:h|hrs?|hours?|s|secs?|seconds?)[)\]])[^()[\]]*[)\]]/g;
const LONGEST_NAME = 100;

const keyOf = (header) =>
  foldText(header.slice(0, LONGEST_NAME))
    .replace(UNIT, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const KEYS = new Map(DEFINED.map(({ field, label, names }) => [field, [field, label, ...names].map(keyOf)]));
const ALL_KEYS = new Set([...KEYS.values()].flat());

export const isKnownHeader = (header) => ALL_KEYS.has(keyOf(header));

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
  const free = headers.filter((header) => !Object.values(columns).includes(header));
  const freeKeys = free.map(keyOf);
  for (const [field, keys] of KEYS) {
    const key = keys.find((candidate) => freeKeys.includes(candidate));
    if (key && !(field in chosen)) columns[field] = free[freeKeys.indexOf(key)];
  }
  return columns;
}

export function askForColumns(columns) {
  const missing = FIELDS.filter(({ field, required }) => required && !columns[field]);
  if (missing.length === 0) return null;
  const names = missing.map(({ label }) => label.toLowerCase()).join(' and the ');
  const message = `Choose which column holds the ${names}, or name the columns as the template does.`;
  return { code: 'columns_needed', option: 'columns', message, choices: [] };
}
