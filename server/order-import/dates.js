// Dates and times as people and spreadsheets write them, read into their parts. No time zone is applied here.
import { DateTime, FixedOffsetZone, Info } from 'luxon';
import { foldText } from '../util/fold-text.js';
import { BadCell, quoted } from './refusals.js';

const LONGEST = 60;
const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'nl', 'pt'];

const namesIn = (list) =>
  LANGUAGES.flatMap((locale) =>
    ['long', 'short'].flatMap((length) => list(length, { locale }).map((name, i) => [foldText(name), i + 1])),
  );
const MONTHS = new Map([...namesIn(Info.months), ['sept', 9]]);
const WEEKDAYS = new Map(namesIn(Info.weekdays));

const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er)?`;
const NAME = String.raw`(?<name>\p{L}{3,10})\.?`;
const YEAR = String.raw`(?<year>\d{4}|\d{2})`;
const DATE_FORMS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})`,
  String.raw`(?<year>20\d{2})(?<month>\d{2})(?<day>\d{2})`,
  String.raw`(?<first>\d{1,2})[-/.] ?(?<second>\d{1,2})[-/.] ?${YEAR}`,
  String.raw`${DAY}\.?[-/ ]?(?:de |of )?${NAME},?[-/ ]?(?:de )?${YEAR}`,
  String.raw`${NAME}[- ]${DAY}(?:, ?|[- ])${YEAR}`,
  String.raw`(?<year>\d{4})[- ]${NAME}[- ]${DAY}`,
].map((form) => new RegExp(`^${form}(?:(?:t|,? (?:at )?)(?<time>.+))?$`, 'u'));

const CLOCK =
  /^(?<hour>\d{1,2})(?:(?:[:.]| ?h ?)?(?<minute>[0-5]\d)(?::?(?<second>[0-5]\d)(?:[.,]\d+)?)?)? ?(?:h|hrs|uhr|(?<half>[ap])\.? ?m?\.?)? ?(?<zone>z|utc|gmt|(?:utc|gmt)?[+-]\d{2}:?\d{2}|(?<=:\d\d:\d\d(?:\.\d+)?)[+-]\d{2})?$/;
const WORDS = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);

// A spreadsheet cell that has lost its format counts days since this date, with the time as a fraction.
const SERIAL_EPOCH = DateTime.utc(1899, 12, 30);
const SERIAL = /^(?:(?<days>[4-6]\d{4})(?<rest>[.,]\d+)?|0(?<fraction>[.,](?:\d|[6-9]\d|\d{3,})))$/;

function readSerial({ days, rest, fraction = rest }) {
  const minutes = Math.round(Number(fraction?.replace(',', '.')) * 24 * 60);
  const { year, month, day } = SERIAL_EPOCH.plus({ days: Number(days ?? 0) });
  return {
    date: days && { year, month, day },
    time: fraction && { hour: Math.floor(minutes / 60), minute: minutes % 60, second: 0 },
  };
}

function readZone(text) {
  const [, sign, hours, minutes = '00'] = text.match(/([+-])(\d{2}):?(\d{2})?/) ?? [null, '+', '0'];
  return Number(hours) <= 14 ? FixedOffsetZone.parseSpecifier(`UTC${sign}${hours}:${minutes}`) : null;
}

function readClock(text) {
  const parts = (WORDS.get(text) ?? text).match(CLOCK)?.groups;
  if (!parts) return null;
  const [hour, minute, second] = [parts.hour, parts.minute, parts.second].map((part) => Number(part ?? 0));
  // "0.25" is 00:25 to a person and 06:00 to a spreadsheet.
  if (/^0\.\d\d$/.test(text) || hour * 3600 + minute * 60 + second > 24 * 3600) return null;
  if (parts.half && (hour < 1 || hour > 12)) return null;
  const zone = parts.zone && readZone(parts.zone);
  if (zone === null) return null;
  return { hour: parts.half ? (hour % 12) + (parts.half === 'p' ? 12 : 0) : hour, minute, second, zone };
}

function readDated(text) {
  const parts = DATE_FORMS.map((form) => text.match(form)?.groups).find(Boolean);
  if (!parts) return null;
  const time = parts.time && readClock(parts.time);
  const month = parts.name ? MONTHS.get(foldText(parts.name)) : Number(parts.month);
  if (time === null || month === undefined) return null;
  const shortYear = parts.year.length === 2;
  const year = Number(parts.year) + (shortYear ? 2000 : 0);
  const rest = parts.first ? { pair: [Number(parts.first), Number(parts.second)] } : { month, day: Number(parts.day) };
  return { date: { year, shortYear, ...rest }, time };
}

/**
 * `{ date, time }`, either of which may be missing, or null when the text is neither. A date such as 02/04/2027 has a
 * `pair` in place of its day and month.
 */
export function readMoment(typed) {
  if (typed.length > LONGEST) return null;
  const text = typed.toLowerCase().replace(/^'/, '').replace(/\s+/g, ' ');
  const serial = text.match(SERIAL);
  if (serial) return readSerial(serial.groups);
  const [, word, afterWord] = text.match(/^(\p{L}+)\.?,? (.+)$/u) ?? [];
  const dated = readDated(text) ?? (word && WEEKDAYS.has(foldText(word)) ? readDated(afterWord) : null);
  if (dated) return dated;
  const time = readClock(text);
  // Nothing in "2" or "2:30" says that it is not in the afternoon.
  return time && { time: { ...time, isBare: /^(?:[1-9](?:[:.]\d\d){0,2}|1[01])$/.test(text) } };
}

function inOrder({ year, pair, month, day }, dateOrder) {
  if (!pair) return DateTime.utc(year, month, day);
  return dateOrder === 'mdy' ? DateTime.utc(year, pair[0], pair[1]) : DateTime.utc(year, pair[1], pair[0]);
}

/** A moment's `date` as 2027-03-18. `chosenDate` is the import's, in that form. */
export function isoDateOf(date, text, { dateOrder, chosenDate }) {
  const day = inOrder(date, dateOrder);
  const reading = date.pair ? ` when read ${dateOrder === 'mdy' ? 'month' : 'day'} first` : '';
  if (!day.isValid) throw new BadCell(`is ${quoted(text)}, which is not a real date${reading}`);
  // 27-03-18 is more likely a date in 2027 than one in 2018.
  if (date.shortYear && Math.abs(date.year - Number(chosenDate.slice(0, 4))) > 1) {
    throw new BadCell(`is ${quoted(text)}, whose year is unclear. Write the year in full`);
  }
  return day.toISODate();
}

/** `{ value }` with the file's order of day and month, or `{ question }`. `cells` is `[{ line, column, text }]`. */
export function settleDateOrder(cells) {
  const dated = cells.map((cell) => ({ ...cell, date: readMoment(cell.text)?.date })).filter(({ date }) => date?.pair);
  const shows = (day, month) => dated.find(({ date }) => date.pair[day] > 12 && date.pair[month] <= 12);
  const [dayFirst, monthFirst] = [shows(0, 1), shows(1, 0)];
  if (!dayFirst !== !monthFirst) return { value: dayFirst ? 'dmy' : 'mdy' };

  const open = dated.find(({ date: { pair } }) => pair[0] !== pair[1] && pair.every((part) => part >= 1 && part <= 12));
  if (!open && !dayFirst) return { value: undefined };
  const cite = ({ column, line, text }) => `${column} on line ${line} is ${quoted(text)}`;
  const cause = dayFirst
    ? `${cite(dayFirst)}, with the day first, but ${cite(monthFirst)}, with the month first`
    : `${cite(open)}, which could have its day or its month first`;
  const choice = (value, label, cell) => {
    return { value, label: `${label}: ${inOrder(cell.date, value).toFormat('d MMMM yyyy', { locale: 'en' })}` };
  };
  const choices = [choice('dmy', 'Day first', open ?? dayFirst), choice('mdy', 'Month first', open ?? monthFirst)];
  const message = `${cause}. Choose the file's date order.`;
  return { question: { code: 'date_order_needed', option: 'dateOrder', message, choices } };
}
