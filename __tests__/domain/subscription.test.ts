import {
  canAddAddress,
  getYearlySavingPercent,
} from '../../src/domain/subscription';

test.each([
  [0, false, true],
  [1, false, false],
  [3, false, false],
  [500, true, true],
])(
  'with %i addresses and isPro %s, canAddAddress is %s',
  (count, isPro, expected) => {
    expect(canAddAddress(count, { isPro })).toBe(expected);
  },
);

test.each([
  [2.99, 19.99, 44],
  [10, 96, 20],
  [2.99, 35.88, 0],
  [1, 20, 0],
  [0, 0, 0],
])(
  '%d a month against %d a year saves %i percent',
  (monthly, yearly, expected) => {
    expect(getYearlySavingPercent(monthly, yearly)).toBe(expected);
  },
);
