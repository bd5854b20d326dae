import {
  createAddressForm,
  normalizeAddress,
  validateAddress,
} from '../../src/domain/addressForm';
import { createAddress, MAP_URL } from '../../test/records';

const createForm = overrides => ({
  ...createAddressForm(createAddress()),
  ...overrides,
});

test('an empty form lacks the label and the unit number', () => {
  expect(validateAddress(createAddressForm())).toEqual([
    { name: 'label', error: 'required' },
    { name: 'unitNumber', error: 'required' },
  ]);
});

test.each(['   ', '\n', '\u200F\u200B'])('the label %j is empty', label => {
  expect(validateAddress(createForm({ label }))).toEqual([
    { name: 'label', error: 'required' },
  ]);
});

describe.each([
  ['label', 30],
  ['unitNumber', 20],
  ['streetLine', 120],
  ['area', 60],
  ['driverNote', 300],
])('%s', (name, maxLength) => {
  test(`accepts ${maxLength} code points between spaces`, () => {
    expect(
      validateAddress(createForm({ [name]: ` ${'🏡'.repeat(maxLength)} ` })),
    ).toEqual([]);
  });

  test(`rejects ${maxLength + 1} code points`, () => {
    expect(
      validateAddress(createForm({ [name]: 'a'.repeat(maxLength + 1) })),
    ).toEqual([{ name, error: 'tooLong' }]);
  });
});

test.each([
  ['hello', 'invalidMapLink'],
  ['Gate https://share.google/Zq7Test', 'googleShareLink'],
  [`${MAP_URL}?q=${'a'.repeat(2000)}`, 'tooLong'],
  [`${MAP_URL}?q=${'ب'.repeat(400)}`, 'tooLong'],
])('map link case %# gives its error', (mapUrl, error) => {
  expect(validateAddress(createForm({ mapUrl }))).toEqual([
    { name: 'mapUrl', error },
  ]);
});

test.each([
  ['  Ring twice ', 'Ring twice'],
  ['Ring\r\ntwice\nplease\u2028now', 'Ring twice please now'],
  ['\u202Bفيلا ٧\u202C', 'فيلا ٧'],
  ['👨‍👩‍👧 اِطْرُق', '👨‍👩‍👧 اِطْرُق'],
  ['Gate\uD83C', 'Gate'],
  [' ', null],
])('the note %j is stored as %j', (driverNote, expected) => {
  expect(normalizeAddress(createForm({ driverNote })).driverNote).toBe(
    expected,
  );
});

test('pasted share text is stored as its link', () => {
  expect(
    normalizeAddress(createForm({ mapUrl: `Dropped pin\n${MAP_URL}` })).mapUrl,
  ).toBe(MAP_URL);
});
