import { formatDuration, formatWindow, inZone } from './format';
import { fitInBox, labelSpot } from './mapFit';
import { hasRealStroke, signatureSvg } from './signature';

test.each([
  ['08:00', '2027-03-18T10:00', 60, false, '09:00–11:00'],
  ['08:00', '2027-03-18T10:00', 60, true, '9:00–11:00 AM'],
  ['05:30', '2027-03-18T07:30', 330, true, '11:00 AM–1:00 PM'],
  ['22:00', '2027-03-19T02:00', 0, false, '22:00–02:00'],
  ['00:00', '2027-03-19T00:00', 0, false, '00:00–24:00'],
  ['02:00', '2027-03-18T04:00', -300, false, 'Wed 21:00–23:00'],
  ['09:00', '2027-03-20T09:00', 0, false, '09:00–Sat 09:00'],
])('A window from %s to %s UTC, %i minutes ahead, with 12 hours %s, reads %s', (from, to, offset, twelve, text) => {
  const [start, end] = [`2027-03-18T${from}:00Z`, `${to}:00Z`].map((instant) => inZone(instant, offset));
  expect(formatWindow(start, end, '2027-03-18', twelve)).toBe(text);
});

test('A duration never shows 60 minutes', () => {
  expect([0, 59.4, 59.6, 125].map(formatDuration)).toEqual(['0 min', '59 min', '1 h 00', '2 h 05']);
});

test('Dots, however many and far apart, are not a signature', () => {
  expect(
    hasRealStroke([
      [[0, 0]],
      [[200, 0]],
      [
        [90, 90],
        [93, 94],
      ],
    ]),
  ).toBe(false);
  expect(
    hasRealStroke([
      [
        [0, 0],
        [30, 0],
      ],
    ]),
  ).toBe(true);
});

test("A signature's file holds all of its ink, even what strayed off the pad", () => {
  expect(
    signatureSvg([
      [
        [-20, 10],
        [100, 60],
      ],
    ]),
  ).toContain('viewBox="-32 -2 144 74"');
});

test('A map of one place centres it, and a map of several keeps them inside with north up', () => {
  const box = { width: 300, height: 500, padding: 40 };
  const south = { lat: 60, lng: 24 };
  const north = { lat: 60.1, lng: 24.2 };
  expect(fitInBox([south], box)(south)).toEqual({ x: expect.closeTo(150), y: expect.closeTo(250) });

  const [a, b] = [south, north].map(fitInBox([south, north], box));
  expect(a.x).toBeGreaterThanOrEqual(40);
  expect(b.x).toBeLessThanOrEqual(260);
  // At 60° north a degree of longitude is half as long, so these two span a square.
  expect((a.y - b.y) / (b.x - a.x)).toBeCloseTo(1, 1);
});

test("A map's label moves to a side with no stop, and stays in the box", () => {
  const at = { x: 50, y: 100 };
  const [below, above] = [128, 72].map((y) => ({ x: 45, y }));
  expect(labelSpot(at, [], { width: 300 })).toEqual({ x: 50, y: 128 });
  expect(labelSpot(at, [below], { width: 300 })).toEqual({ x: 50, y: 72 });
  expect(labelSpot(at, [below, above], { width: 300 })).toEqual({ x: 90, y: 100 });
});
