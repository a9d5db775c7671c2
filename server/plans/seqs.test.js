import { NOTHING_SAID } from '@route-manager/core/said';
import { upcomingStops } from '@route-manager/core/upcoming';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seqsFor } from './seqs.js';

const doorOf = (seq) => ({ lat: seq, lng: 0 });

test('a driver who follows the list serves a replan in its order, whatever they passed over before', () => {
  const visits = fc.uniqueArray(fc.integer({ min: 1, max: 9 }), { maxLength: 6 });
  const check = (visited, stillThere, count) => {
    let clock = 10;
    const begun = visited.map((seq) => ({ seq, order: doorOf(seq), status: 'Completed', checkInAt: `${clock++}` }));
    if (stillThere && begun.length > 0) begun.at(-1).status = 'CheckedIn';
    const seqs = seqsFor(begun, count);
    expect(new Set([...visited, ...seqs]).size).toBe(visited.length + count);

    const stops = [...begun, ...seqs.map((seq) => ({ id: seq, seq, order: doorOf(seq), status: 'Pending' }))].sort(
      (a, b) => a.seq - b.seq,
    );
    const left = () =>
      upcomingStops({ stops, said: NOTHING_SAID }).flatMap((stop) => (stop.status === 'Pending' ? stop.seq : []));
    for (let served = 0; upcomingStops({ stops, said: NOTHING_SAID }).length > 0;) {
      expect(left()).toEqual(seqs.slice(served));
      const [next] = upcomingStops({ stops, said: NOTHING_SAID });
      if (next.status === 'Pending') served++;
      Object.assign(next, { status: 'Completed', checkInAt: next.checkInAt ?? `${clock++}` });
    }
  };
  fc.assert(fc.property(visits, fc.boolean(), fc.integer({ min: 0, max: 8 }), check), { seed: 1, numRuns: 500 });
});
