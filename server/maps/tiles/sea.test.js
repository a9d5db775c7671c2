import { expect, test } from 'vitest';
import { contains, toPolygons } from '../extract/rings.js';
import { shapeSea } from './sea.js';

const BOX = [0, 0, 10, 10];
const island = [
  [7, 7],
  [8, 7],
  [8, 8],
  [7, 8],
  [7, 7],
];
const northwards = [
  [
    [5, 4],
    [5, 9.5],
  ],
  [
    [5, 0.5],
    [5, 4],
  ],
];
const isWet = ({ seas }, point) => seas.some((sea) => contains(sea, point));

test('the sea lies to the right of a coast that comes in pieces, around its islands', () => {
  const shapes = shapeSea([...northwards, island], BOX, [
    [2, 2],
    [7.5, 7.5],
  ]);
  expect(
    [
      [9, 1],
      [9, 9],
      [1, 1],
      [1, 9],
    ].map((point) => isWet(shapes, point)),
  ).toEqual([true, true, false, false]);
  expect(shapes.islands).toEqual([island]);
});

test('a strait has land on both sides', () => {
  const shapes = shapeSea(
    [
      [
        [4, 0],
        [4, 10],
      ],
      [
        [6, 10],
        [6, 0],
      ],
    ],
    BOX,
    [
      [2, 2],
      [8, 8],
    ],
  );
  expect([2, 5, 8].map((x) => isWet(shapes, [x, 5]))).toEqual([false, true, false]);
});

test('a sea that would flood streets is left out', () => {
  expect(
    shapeSea(northwards, BOX, [
      [2, 2],
      [8, 2],
    ]).seas,
  ).toEqual([]);
  expect(shapeSea([island], BOX, [[2, 2]]).seas).toEqual([]);
});

test("a lake's outline is joined from ways in any direction, and keeps its hole", () => {
  const outline = [
    [
      [0, 0],
      [10, 0],
      [10, 10],
    ],
    [
      [0, 0],
      [0, 10],
      [10, 10],
    ],
    [
      [20, 20],
      [21, 21],
    ],
  ];
  const ring = [
    [0, 0],
    [10, 0],
    [10, 10],
    [0, 10],
    [0, 0],
  ];
  expect(toPolygons(outline, [island])).toEqual([[ring, island]]);
});
