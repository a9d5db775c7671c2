import { expect, test } from 'vitest';
import { followedBy, summarizeChange } from './route-changes.js';
import { NOTHING_SAID } from './said.js';

const summary = (...versions) => summarizeChange(...versions.map((stops) => ({ stops, said: NOTHING_SAID })));

const stop = (id, { order, ...fields } = {}) => ({
  id,
  status: 'Pending',
  attempt: 1,
  order: { customerName: id, address: `${id} Road`, lat: 1, lng: 2, notes: null, ...order },
  ...fields,
});
const [a, b, c] = ['a', 'b', 'c'].map((id) => stop(id));

test("the driver's own progress and new planned times are no change", () => {
  expect(summary([a, b, c], [stop('a', { status: 'Completed' }), { ...b, plannedArrival: 'later' }, c])).toBeNull();
  expect(summary([stop('a', { status: 'Completed' }), b], [b])).toBeNull();
});

test('adding or removing a stop does not count as reordering the rest', () => {
  expect(summary([a, b], [c, b])).toMatchObject({ added: [{ name: 'c' }], removed: [{ name: 'a' }], reordered: false });
  expect(summary([a, b, c], [a, c, b])).toMatchObject({ added: [], removed: [], reordered: true });
});

test('a new sequence that leaves the order of driving as it was is no change', () => {
  const said = { ...NOTHING_SAID, putOff: ['a'] };
  expect(summarizeChange({ stops: [a, b, c], said }, { stops: [b, a, c], said })).toBeNull();
});

test('a moved pin is a change of address, and a new note is a change of details', () => {
  const { edited } = summary([a, b], [stop('a', { order: { lat: 3 } }), stop('b', { order: { notes: 'Ring twice' } })]);
  expect(edited.map(({ addressChanged }) => addressChanged)).toEqual([true, false]);
});

test('a reopened stop is named once, and not as added', () => {
  expect(summary([stop('a', { status: 'Rescheduled' }), b], [stop('a', { attempt: 2 }), b])).toMatchObject({
    reopened: [{ stopId: 'a' }],
    added: [],
    reordered: false,
  });
});

test('a change that undoes one on screen is news, and keeps the rest of the banner', () => {
  const moved = stop('a', { order: { address: 'Mill Lane' } });
  const shown = summary([a], [moved, b, c]);
  expect(followedBy(shown, summary([moved, b, c], [a, b]))).toMatchObject({
    added: [{ name: 'b' }],
    removed: [{ name: 'c' }],
    edited: [{ address: 'a Road', addressChanged: true }],
  });
  expect(followedBy(shown, null)).toBe(shown);
});
