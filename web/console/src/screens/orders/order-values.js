// Between an order as the server has it and as its form shows it.
import { ORDER_DEFAULTS, splitCodes } from '@route-manager/core/schemas/order';
import { changedFields, placeValues, typedDegrees, typedNumber } from '../../forms/values.js';
import { daysBetween } from '../../utils/org-clock.js';

const WINDOW = ['windowStart', 'windowEnd'];

/** The same hours on the next day that is still to come, as a first guess at a new date. */
export function onNextDay(clock, order) {
  const days = Math.max(0, daysBetween(clock.dateOf(order.windowStart), clock.today())) + 1;
  return { ...order, ...Object.fromEntries(WINDOW.map((end) => [end, clock.daysLater(order[end], days)])) };
}

export function orderValues(clock, date, order) {
  const whole = { ...ORDER_DEFAULTS, ...order };
  return {
    ...placeValues(whole),
    customerName: whole.customerName ?? '',
    customerEmail: whole.customerEmail ?? '',
    customerPhone: whole.customerPhone ?? '',
    reference: whole.reference ?? '',
    windowStart: whole.windowStart ? clock.toInput(whole.windowStart) : `${date}T00:00`,
    windowEnd: whole.windowEnd ? clock.toInput(whole.windowEnd) : `${date}T23:59`,
    serviceMin: whole.serviceMin,
    load: whole.load,
    barcodes: whole.barcodes.join('\n'),
    needs: whole.needs.join(', '),
    urgent: whole.urgent,
    notes: whole.notes ?? '',
  };
}

export function orderBody(clock, values, order) {
  // A time that wasn't touched keeps its seconds, and its side of a clock change.
  const instant = (end) =>
    order[end] && clock.toInput(order[end]) === values[end] ? order[end] : clock.fromInput(values[end]);
  const degrees = (value) => (value === '' ? null : typedDegrees(value));
  return {
    ...values,
    lat: degrees(values.lat),
    lng: degrees(values.lng),
    windowStart: instant('windowStart'),
    windowEnd: instant('windowEnd'),
    serviceMin: typedNumber(values.serviceMin),
    load: typedNumber(values.load),
    needs: splitCodes(values.needs),
    // A code that the order came with stays whole, even with a comma in it.
    barcodes: values.barcodes.split('\n').flatMap((line) => (order.barcodes?.includes(line) ? line : splitCodes(line))),
  };
}

export const skippedTimes = (clock, values) =>
  Object.fromEntries(
    WINDOW.filter((end) => values[end] && !clock.fromInput(values[end])).map((end) => [
      end,
      `is a time that doesn't exist in ${clock.zone}`,
    ]),
  );

export const orderChanges = (order, body) => changedFields(order, body, [['address', 'lat', 'lng']]);
