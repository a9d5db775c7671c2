import { expect, test } from 'vitest';
import { changeWords } from './change-words.js';

const clock = { today: () => '2027-03-18', time: (at) => at.slice(11, 16) };
const NOTHING = { added: [], moved: [], removed: [], toFetch: [], affected: [] };
const stop = (customerName, fields) => ({
  stopId: customerName,
  customerName,
  number: 4,
  vehicleName: 'Van 1',
  etaAt: '2027-03-18T10:05:00Z',
  ...fields,
});
const fetched = stop('Ada', { emailed: true, late: true, collectFrom: { vehicleName: 'the depot' } });
const handed = (name, vehicleName) => stop(name, { vehicleName, fromVehicleName: 'Van 3' });

test.each([
  [{}, 'No stop has moved.'],
  [{ removed: [stop('Ada', { emailed: true })] }, 'Taken off the route: Ada. 1 customer will be emailed.'],
  [
    { added: [fetched], toFetch: [fetched] },
    'Ada is stop 4 on Van 1, at about 10:05, which is late. The parcels of 1 stop will be fetched from the depot. 1 customer will be emailed.',
  ],
  [
    { moved: [stop('Ada')], affected: ['Bo', 'Cy', 'Di', 'Ed', 'Flo'].map((name) => stop(name)) },
    'Ada is stop 4 on Van 1, at about 10:05. Bo, Cy, Di, and 2 others will now miss the time that they were given.',
  ],
  [
    { added: [stop('Ada')], moved: [handed('Bo', 'Van 1'), handed('Cy', 'Van 2'), stop('Di')] },
    '1 stop added; 2 stops moved to Van 1 and Van 2; 1 stop moved on the same van.',
  ],
])('changes are put in words (%#)', (changes, words) => {
  expect(changeWords({ ...NOTHING, ...changes }, clock)).toBe(words);
});
