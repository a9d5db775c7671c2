import { expect, test } from 'vitest';
import { parcelPlace } from './parcels.js';
import { NOTHING_SAID } from './said.js';
import { UNTOUCHED } from './stop-state.js';

const order = { lat: 0, lng: 0, serviceMin: 5, windowStart: '2027-03-18T08:00:00.000Z' };
const collectFrom = { id: 'meeting', lat: 1, lng: 1, vehicleId: 'broken' };
const missed = { status: 'Rescheduled', rescheduleReason: 'nobody_home' };
const takenOff = { removed: 'postponed', removedAt: '2027-03-18T09:00:00.000Z' };
const said = (fields) => ({ said: { ...NOTHING_SAID, ...fields } });

test.each([
  ['in a draft', {}, { dispatchedAt: null }, ['depot', null]],
  ['once dispatched', {}, {}, ['van', 'own']],
  ['after a miss', missed, {}, ['van', 'own']],
  [
    'after a miss by the van that had it before',
    { ...missed, vehicleId: 'former', elsewhere: true },
    {},
    ['van', 'former'],
  ],
  ['after a hand-over', { collectFrom }, {}, ['collection', 'broken']],
  ['once collected', { collectFrom }, said({ collected: [{ id: 'meeting' }] }), ['van', 'own']],
  [
    'after a miss for want of it',
    { ...missed, rescheduleReason: 'missing_parcel', collectFrom },
    {},
    ['collection', 'broken'],
  ],
  ['when taken off before the route starts', takenOff, { startedAt: null }, ['depot', null]],
  ['when taken off on the way', takenOff, { startedAt: order.windowStart }, ['van', 'own']],
  ['once delivered', { status: 'Completed' }, {}, ['delivered', null]],
])('a parcel has one place %s', (_, stopFields, routeFields, [at, vehicleId]) => {
  const stop = { ...UNTOUCHED, id: 'stop', seq: 1, order, ...stopFields };
  const route = { vehicleId: 'own', dispatchedAt: order.windowStart, said: NOTHING_SAID, stops: [stop] };
  expect(parcelPlace(stop, { ...route, ...routeFields })).toEqual({ at, vehicleId });
});
