import { getDropIndex, moveItem } from '../../src/domain/reorder';

test.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [1, 1, 'abc'],
])('moving index %i to %i gives %s', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
});

test.each([
  [0, 0, 0],
  [0, 99, 0],
  [0, 101, 1],
  [0, 251, 2],
  [0, 9999, 2],
  [2, -101, 1],
  [2, -9999, 0],
])(
  'among uneven rows, row %i dragged by %i drops at %i',
  (fromIndex, offset, expected) => {
    expect(getDropIndex([100, 200, 100], fromIndex, offset)).toBe(expected);
  },
);
