import { Refusal } from '../util/errors.js';

export const alreadyCheckedIn = (stopId) =>
  new Refusal(422, 'already_checked_in', 'Another stop is checked in. Complete or reschedule it first.', { stopId });
export const idReused = () => new Refusal(422, 'id_reused', 'This id was already used for something else.');
export const stopChanged = () =>
  new Refusal(409, 'stop_changed', 'The stop was changed meanwhile. Your work is recorded; this is the stop now.');
export const hasNewDate = () =>
  new Refusal(409, 'has_new_date', "This stop's order has a new date, so the old attempt can't be changed.");
export const notDispatched = () => new Refusal(409, 'not_dispatched', 'This stop has not been dispatched.');
export const hasOutcomeAlready = (status) =>
  new Refusal(409, 'has_outcome', `This stop is ${status} already. Reopen it to record something else.`);
export const pastDate = (field) => {
  const message = 'is on a day that has passed. Choose today or later';
  return new Refusal(422, 'past_date', 'That day has passed. Choose today or later.', [{ field, message }]);
};
