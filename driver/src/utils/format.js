// Times, durations and distances as the driver reads them. A time is shown in the org's zone, given as minutes from UTC.
import { MINUTE } from '@route-manager/core/time';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const PHONE_USES_12_HOURS = /[ap]\.?\s?m/i.test(new Date(2000, 0, 1, 13).toLocaleTimeString());

export const inZone = (instant, offset) => dayjs.utc(new Date(instant).getTime() + offset * MINUTE);

export const formatTime = (time, twelveHours = PHONE_USES_12_HOURS) => time.format(twelveHours ? 'h:mm A' : 'HH:mm');

/** "9:00–11:00 AM", with the day in front unless it starts `today`. */
export function formatWindow(start, end, today, twelveHours = PHONE_USES_12_HOURS) {
  const sameHalfDay = twelveHours && start.format('YYYY-MM-DD A') === end.format('YYYY-MM-DD A');
  const from = sameHalfDay ? start.format('h:mm') : formatTime(start, twelveHours);
  const startDay = start.format('YYYY-MM-DD') === today ? '' : start.format('ddd ');
  if (end.isSame(start.startOf('day').add(1, 'day'))) return `${startDay}${from}–${twelveHours ? '12:00 AM' : '24:00'}`;
  const endDay = end.diff(start, 'day') >= 1 ? end.format('ddd ') : '';
  return `${startDay}${from}–${endDay}${formatTime(end, twelveHours)}`;
}

export const formatDate = (date) => dayjs.utc(date).format('dddd D MMMM');

export function formatDuration(minutes) {
  const whole = Math.round(minutes);
  return whole < 60 ? `${whole} min` : `${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, '0')}`;
}

export const formatDistance = (km) => `${km.toFixed(km < 100 ? 1 : 0)} km`;

export const formatSeconds = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
