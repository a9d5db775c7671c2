import { expect, test } from 'vitest';
import { asPrinted, hasScanMismatch, isExpected, matchParcels, matchScans, stopExpecting } from './scans.js';

test('scans are matched, unexpected or missing', () => {
  expect(matchScans(['A1', 'A2'], ['A1', 'X9', 'X9', 'A1'])).toEqual({
    matched: ['A1'],
    unexpected: ['X9'],
    missing: ['A2'],
  });
});

test('a code listed twice needs two scans', () => {
  expect(matchScans(['B7', 'B7'], ['B7']).missing).toEqual(['B7']);
  expect(hasScanMismatch(['B7', 'B7'], ['B7', 'B7'])).toBe(false);
});

const GS = '\u001d';

test.each([
  ['012345678905', '0012345678905'],
  ['0012345678905', '012345678905'],
  ['4006381333931', '04006381333931'],
  ['96385074', '00000096385074'],
  ['01234565', '0012345000065'],
  ['042100005264', '04252614'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['4 006381 333931', ']E04006381333931'],
  ['00340123450000000017', ']C100340123450000000017'],
  ['(00)340123450000000024', '00340123450000000024'],
  ['(00) 3 4012345 000000002 4', ']C100340123450000000024'],
  ['00340123450000000024', '(00)340123450000000024'],
  ['0104012345678901', `${GS}0104012345678901`],
  ['(01)04012345678901(10)ab1(21)7', `]d2010401234567890110ab1${GS}217`],
  ['9400111899223100001234', `42011427${GS}9400111899223100001234`],
  ['9400 1118 9922 3100 0012 34', `]C1420114271234${GS}9400111899223100001234`],
  ['9400111899223100001234', '(420)11427(94)00111899223100001234'],
  ['9400111899223100001234', '420114279400111899223100001234'],
  ['420114279400111899223100001234', `42011427${GS}9400111899223100001234`],
  ['1Z 999 AA1 01 2345 6784', '1Z999AA10123456784'],
  ['P2B', 'p2b'],
  ['*P2B*', 'P2B'],
])('the label %j is matched by %j', (printed, read) => {
  expect(matchScans([printed], [read])).toEqual({ matched: [printed], unexpected: [], missing: [] });
});

test.each([
  ['00071', '71'],
  ['012345678904', '0012345678904'],
  ['340123450000000017', ']C100340123450000000017'],
  ['9400111899223100001234', '00001234'],
  ['00001234', `42011427${GS}9400111899223100001234`],
  ['42011427', `42011427${GS}9400111899223100001234`],
  ['9400111899223100001234', '19400111899223100001234'],
  ['1234', '420114271234'],
  ['A(1)', 'A1'],
])('the label %j is not matched by %j', (printed, read) => {
  expect(isExpected([printed], read)).toBe(false);
});

test('case and spaces count only where they tell two expected codes apart', () => {
  expect(matchScans(['ab1', 'AB1', 'C 2'], ['AB1', 'AB1', 'Ab1', 'c2'])).toEqual({
    matched: ['AB1', 'C 2'],
    unexpected: ['Ab1'],
    missing: ['ab1'],
  });
});

test("a van's parcels are matched to their stops, and a code is shown without the reader's wrapping", () => {
  const stops = [['A1'], ['B2', 'A1']].map((barcodes) => ({ order: { barcodes } }));
  expect(stopExpecting(stops, 'b2')).toBe(stops[1]);
  expect(matchParcels(stops, ['A1', 'X9', 'a1', 'x9'])).toEqual({
    matched: stops.map((stop) => ({ stop, code: 'A1' })),
    unexpected: ['X9'],
    missing: [{ stop: stops[1], code: 'B2' }],
  });
  expect(asPrinted(`]C142011427${GS}9400`)).toBe('42011427 9400');
});

test('a stop where nothing was scanned has no mismatch', () => {
  expect(hasScanMismatch(['A1'], [])).toBe(false);
});
