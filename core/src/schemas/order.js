import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { email, features, instant, latitude, longitude, number, optionalText, requiredText } from './fields.js';

export const ORDER_DEFAULTS = {
  reference: null,
  customerEmail: null,
  customerPhone: null,
  serviceMin: 5,
  load: 1,
  barcodes: [],
  needs: [],
  urgent: false,
  notes: null,
};

/** The barcodes or words in a list such as "A1, A2", typed or in a file's cell. */
export const splitCodes = (text) =>
  text
    .split(/[;,|\n]/)
    .map((code) => code.trim())
    .filter(Boolean);

/** Any of an order's fields, as in an edit. */
export const orderFields = z
  .object({
    reference: optionalText(LIMITS.nameChars),
    customerName: requiredText(),
    customerEmail: optionalText(254).pipe(email.nullable()),
    customerPhone: optionalText(LIMITS.nameChars),
    address: requiredText(LIMITS.addressChars),
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    windowStart: instant,
    windowEnd: instant,
    serviceMin: number(0, 1440).int('must be whole minutes'),
    load: number(0, 1e9),
    barcodes: z
      .array(requiredText(LIMITS.barcodeChars))
      .max(LIMITS.barcodesPerOrder, `must be at most ${LIMITS.barcodesPerOrder} codes`),
    needs: features,
    urgent: z.boolean(),
    notes: optionalText(LIMITS.noteChars),
  })
  .partial();

/** A whole order. With no coordinates, the server looks the address up. */
export const orderInput = orderFields
  .required({ customerName: true, address: true, windowStart: true, windowEnd: true })
  .refine((order) => order.windowEnd > order.windowStart, {
    path: ['windowEnd'],
    error: 'must be after the start of the window',
  })
  .refine((order) => (order.lat == null) === (order.lng == null), {
    path: ['lat'],
    error: 'and lng must be given together',
  });
