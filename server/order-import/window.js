// A row's delivery window, from whichever of its date, start and end the file gives.
import { toIso } from '@route-manager/core/time';
import { DateTime } from 'luxon';
import { dayBounds } from '../util/org-time.js';
import { isoDateOf, readMoment } from './dates.js';
import { afternoonReading } from './hours.js';
import { BadCell, quoted } from './refusals.js';

const isMidnight = (time) => time.hour === 0 && time.minute === 0 && time.second === 0;
const clockText = ({ hour, minute }) => [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');

/** The two ends of "09:00-11:00" or "9 am to 1 pm", or null. */
export function splitWindow(text) {
  if (text.length > 120) return null;
  const ends = [/ (?:-|to) |[–—]/i, /-/].map((mark) => text.split(mark)).find((parts) => parts.length === 2);
  if (!ends) return null;
  // In "2-4 pm" the start is not in the small hours, and in "9-1 pm" it is not at night.
  const [start, end] = ends.map((part) => part.trim());
  const [, startHour] = start.match(/^(\d{1,2})(?:[:.]\d\d)?$/) ?? [];
  const [, endHour] = end.match(/^(\d{1,2})(?:[:.]\d\d)? ?p\.?m/i) ?? [];
  return [startHour % 12 <= endHour % 12 && startHour <= 12 ? `${start} pm` : start, end];
}

/** `{ date, time }` with the date in ISO form. */
function momentOf(text, example, context) {
  const moment = readMoment(text);
  if (!moment) throw new BadCell(`must look like ${example}, but is ${quoted(text)}`);
  return { date: moment.date && isoDateOf(moment.date, text, context), time: moment.time };
}

/** `{ instant, notice }`. An hour that the clocks skip is refused, and one that they repeat is taken the first time. */
function instantOf(date, { zone: ownZone, hour, minute, second }, timezone) {
  const clock = { hour, minute, second };
  const zone = ownZone ?? timezone;
  if (clock.hour === 24) return { instant: dayBounds(zone, date).to };
  const [year, month, day] = date.split('-').map(Number);
  const local = DateTime.fromObject({ year, month, day, ...clock }, { zone });
  const shown = clockText(clock);
  if (local.hour !== clock.hour || local.minute !== clock.minute) {
    throw new BadCell(`is ${shown}, which does not exist on ${date} because the clocks go forward`);
  }
  const instants = local.getPossibleOffsets().map((each) => each.toMillis());
  const notice = instants.length > 1 && `is ${shown}, which comes twice on ${date}. The first is used`;
  return { instant: toIso(Math.min(...instants)), notice };
}

/**
 * Gives `{ windowStart, windowEnd, notes }`, where notes are `[{ level, field, message }]`. A missing date is the chosen
 * one, and a missing end of the window is that end of the day.
 */
export function readWindow(texts, context) {
  const notes = [];
  const attempt = (field, read) => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      notes.push({ level: 'error', field, message: error.message });
    }
  };
  const read = (field, example) =>
    (texts[field] && attempt(field, () => momentOf(texts[field], example, context))) || {};
  const day = read('date', '2027-03-18');
  const [start, end] = ['windowStart', 'windowEnd'].map((field) => read(field, '09:30 or 2027-03-18 09:30'));
  if (day.time && !day.date) {
    notes.push({ level: 'error', field: 'date', message: `must look like 2027-03-18, but is ${quoted(texts.date)}` });
  }
  if (notes.length > 0) return { notes };
  if (day.time && !isMidnight(day.time)) {
    notes.push({ level: 'notice', field: 'date', message: `is ${quoted(texts.date)}, and only its date is used` });
  }

  const afternoon = !start.date && !end.date && afternoonReading(start.time, end.time);
  if (afternoon) {
    if (context.clock === '12') [start.time, end.time] = [afternoon.start, afternoon.end];
    const field = start.time ? 'windowStart' : 'windowEnd';
    const read = [start, end].map(({ time }, i) => (time ? clockText(time) : ['00:00', '24:00'][i])).join('–');
    notes.push({ level: 'warning', field, message: `has no am or pm, and is read as ${read}` });
  }

  const resolve = (field, date, time) =>
    attempt(field, () => {
      const { instant, notice } = instantOf(date, time, context.timezone);
      if (notice) notes.push({ level: 'notice', field, message: notice });
      return instant;
    });
  const startDate = start.date ?? day.date ?? end.date ?? context.chosenDate;
  const endDate = end.date ?? startDate;
  const endsWithDay = !end.time || (!end.date && isMidnight(end.time));
  return {
    windowStart: start.time
      ? resolve('windowStart', startDate, start.time)
      : dayBounds(context.timezone, startDate).from,
    windowEnd: resolve('windowEnd', endDate, endsWithDay ? { ...end.time, hour: 24 } : end.time),
    notes,
  };
}
