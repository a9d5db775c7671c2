import { Refusal } from '../util/errors.js';

export const addressNotFound = () =>
  new Refusal(422, 'address_not_found', 'The address was not found on the map. Pick a suggestion or drop a pin.', [
    { field: 'address', message: 'was not found on the map. Pick a suggestion or drop a pin' },
  ]);
export const orderCancelled = () => new Refusal(409, 'order_cancelled', 'This order was cancelled.');
export const driverAtStop = () =>
  new Refusal(
    409,
    'stop_begun',
    'The driver has checked in at this stop. Reopen it to change more than the email address.',
  );
export const alreadyDelivered = () =>
  new Refusal(
    409,
    'already_delivered',
    'This order was delivered. Reopen its stop to change more than its email address.',
  );
export const idTaken = () => new Refusal(409, 'id_taken', 'This id is in use. Give each order a new UUID.');
export const sameDate = () =>
  new Refusal(
    409,
    'same_date',
    'This order was already on that date. Choose another, or edit it to give it other hours.',
  );
