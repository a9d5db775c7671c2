import { callUrl } from '@route-manager/core/call-url';
import { words } from '../i18n';
import { shortAddress, streetAndFlat } from './format';
import { fitInBox, inFrame, keptInBox, labelSpot } from './mapFit';
import { hasRealStroke, signatureSvg } from './signature';

test.each([
  ['+1 718 555 0101', 'tel:+17185550101'],
  ['(718) 555-0101 ext. 4', 'tel:7185550101,4'],
  ['718.555.0101 / 718.555.0102', 'tel:7185550101'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(+377) 93 15 20 07', 'tel:+37793152007'],
  ['030/901820', 'tel:030901820'],
  ['Flat 12: 020 7946 0018, after 9', 'tel:02079460018'],
  ['ask at desk 12', null],
  [null, null],
])('The number typed as %j dials %j', (typed, url) => {
  expect(callUrl(typed)).toBe(url);
});

test('A map frames the stops without a far depot, whose tag goes to the edge that it lies beyond', () => {
  const stops = [0, 0.005, 0.01].map((step) => ({ lat: 43 + step, lng: 7 + step }));
  const [near, far] = [42.995, 42.9].map((lat) => ({ lat, lng: 7 }));
  expect(inFrame(stops, [near, far])).toEqual([...stops, near]);
  expect(inFrame([stops[0]], [far])).toEqual([stops[0], far]);
  expect(keptInBox({ x: 150, y: 4250 }, { width: 300, height: 500 }, { x: 60, y: 20 })).toEqual({ x: 150, y: 480 });
});

test.each([
  ['115-24 201st St, Apt 4B, St. Albans, NY, 11412, United States', '115-24 201st St, Apt 4B, St. Albans'],
  ['9 Main St, PH, Albany, NY 12207-1000, USA, side door', '9 Main St, PH, Albany, side door'],
  ['Flat 2, 12 High Street, London, SW1A 1AA, United Kingdom', 'Flat 2, 12 High Street, London, SW1A 1AA'],
  ['4 Quay Road, Block C, 12004', '4 Quay Road, Block C, 12004'],
  ['4 Quay Road, Block C, GF', '4 Quay Road, Block C, GF'],
  ['The Beaumont, 40 Hillside Ave, PH, Jamaica, NY, 11427, US', 'The Beaumont, 40 Hillside Ave, PH, Jamaica'],
])('%j is shown as %j', (address, short) => {
  expect(shortAddress(address)).toBe(short);
});

test('A duration never shows 60 minutes', () => {
  expect([0, 59.4, 59.6, 125].map(words.duration)).toEqual(['0 min', '59 min', '1 h 00', '2 h 05']);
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

test.each([
  ['216-10 Francis Lewis Boulevard, Apt C, Cambria Heights', '216-10 Francis Lewis Boulevard, Apt C'],
  ['Flat 2, 12 High Street, London, SW1A 1AA', 'Flat 2, 12 High Street'],
  ['The Beaumont, 40 Hillside Ave, PH', 'The Beaumont, 40 Hillside Ave, PH'],
])('A row keeps %j in sight as far as %j', (address, kept) => {
  expect(streetAndFlat(address)).toBe(kept);
});
