// Windows written on a 12-hour clock with no am or pm, such as "9-5" and "2:00-4:00".
import { readMoment } from './dates.js';

const LAST_SMALL_HOUR = 5;

const hourOf = ({ hour, minute }) => hour + minute / 60;
const inAfternoon = (time) => ({ ...time, hour: time.hour + 12 });

/** Whether a window starts in the small hours, or ends before it starts, only because nothing says "pm". */
export function afternoonReading(start, end) {
  const canMove = (time) => time?.isBare;
  const isSmall = (time) => canMove(time) && time.hour <= LAST_SMALL_HOUR;
  const endAfter = (from) => (canMove(end) && hourOf(end) < hourOf(from) ? inAfternoon(end) : end);
  if (!start) return isSmall(end) ? { end: inAfternoon(end) } : null;

  const readings = [...(isSmall(start) ? [inAfternoon(start)] : []), start].map((from) => ({
    start: from,
    end: endAfter(from),
  }));
  const fitting = readings.find((reading) => !end || hourOf(reading.end) > hourOf(reading.start));
  return fitting && (fitting.start !== start || fitting.end !== end) ? fitting : null;
}

/**
 * `{ value, assumption }` for the file's clock, '12' or '24'. A time such as 14:00 shows the second, and spreadsheets
 * drop the zero of 04:00. `windows` is `[start, end]` pairs of text.
 */
export function settleClock(windows, chosen) {
  const read = windows.map((ends) => ends.map((text) => (text ? readMoment(text) : null)));
  const clocks = read.filter((ends) => !ends.some((end) => end?.date)).map((ends) => ends.map((end) => end?.time));
  if (!clocks.some((ends) => afternoonReading(...ends))) return { value: '24' };

  const shows24 = windows.flat().some((text) => /^(1[3-9]|2[0-3])(?!\d*[-/])/.test(text));
  const value = chosen ?? (shows24 ? '24' : '12');
  const choices = [
    { value: '12', label: '1:00 is in the afternoon' },
    { value: '24', label: '1:00 is at night' },
  ];
  const message = `Some times have no am or pm, and were read on a ${value}-hour clock.`;
  return { value, assumption: { option: 'clock', label: 'Clock', value, message, choices } };
}
