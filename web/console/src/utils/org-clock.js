// The console shows and reads every time in the org's zone, whatever zone the planner's computer is in.
import { DAY } from '@route-manager/core/time';
import { wallClock } from '@route-manager/core/wall-clock';
import { DateTime } from 'luxon';

const DATE_FORMAT = 'ccc d LLL yyyy';
const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export const addDays = (date, days) => DateTime.fromISO(date, { zone: 'utc' }).plus({ days }).toISODate();
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
export const isDate = (text) => /^(19[7-9]|2[01]\d)\d-\d\d-\d\d$/.test(text) && DateTime.fromISO(text).isValid;
export const formatDate = (date) => DateTime.fromISO(date, { locale: 'en' }).toFormat(DATE_FORMAT);

export function createOrgClock(zone) {
  const local = (instant) => DateTime.fromISO(instant, { zone, locale: 'en' });

  /** The time of day, with its day named when that is not `date`. */
  function time(instant, date) {
    const at = local(instant);
    return at.toFormat(at.toISODate() === date ? 'HH:mm' : 'd LLL HH:mm');
  }

  return {
    zone,
    time,
    today: () => DateTime.now().setZone(zone).toISODate(),
    dateOf: (instant) => local(instant).toISODate(),
    dateAndTime: (instant) => local(instant).toFormat(`${DATE_FORMAT}, HH:mm`),
    daysLater: (instant, days) => local(instant).plus({ days }).toUTC().toISO(),

    /** "09:00–12:00" or "Any time", with its day named when that is not `date`. */
    window: ({ windowStart: start, windowEnd: end }, date) =>
      wallClock(zone, { hour12: false, compact: true }).window({ start, end }, date ?? 'no date'),

    /** The value of a datetime-local field. */
    toInput: (instant) => local(instant).toFormat(INPUT_FORMAT),

    /** The instant that a datetime-local field means, or null when the clocks skip that time. */
    fromInput(text) {
      const at = local(text);
      return at.isValid && at.toFormat(INPUT_FORMAT) === text ? at.toUTC().toISO() : null;
    },
  };
}
