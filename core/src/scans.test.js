import { expect, test } from 'vitest';
import { hasScanMismatch, matchScans } from './scans.js';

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

test('a 12-digit UPC equals its 13-digit form, and other leading zeros count', () => {
  expect(matchScans(['012345678905'], ['0012345678905']).matched).toEqual(['012345678905']);
  expect(matchScans(['0012345678905'], ['012345678905']).missing).toEqual([]);
  expect(matchScans(['00071'], ['71']).unexpected).toEqual(['71']);
});

test('a stop where nothing was scanned has no mismatch', () => {
  expect(hasScanMismatch(['A1'], [])).toBe(false);
});
