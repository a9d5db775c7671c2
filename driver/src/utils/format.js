// Dates and lengths of time as the driver reads them. Times of day come from core's wall clock.
import dayjs from 'dayjs';

export const PHONE_USES_12_HOURS = /[ap]\.?\s?m/i.test(new Date(2000, 0, 1, 13).toLocaleTimeString());

export const formatDate = (date) => dayjs(date).format('dddd D MMMM');

export const formatSeconds = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
