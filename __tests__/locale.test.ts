import { ar } from '../src/localization/ar';
import { createLocale } from '../src/localization/createLocale';
import { TIMESTAMP } from '../test/records';

test.each([
  ['system', ['ar-AE', 'en-US'], 'rtl'],
  ['system', ['fr-FR', 'ar-MA'], 'rtl'],
  ['system', ['fr-FR'], 'ltr'],
  ['en', ['ar-AE'], 'ltr'],
  ['ar', ['en-US'], 'rtl'],
])(
  'the setting %s on a phone in %j is %s',
  (setting, tags, expectedDirection) => {
    expect(createLocale(setting, tags).direction).toBe(expectedDirection);
  },
);

test("a date follows the phone's region", () => {
  expect(createLocale('en', ['en-GB']).formatDate(TIMESTAMP)).toMatch(
    /^1\d Jan 2027$/,
  );
});

test.each([
  [1, 'صورة واحدة'],
  [2, 'صورتان'],
  [3, '3 صور '],
  [11, '11 صورة '],
])('Arabic counts %i photos in the right plural form', (count, expected) => {
  expect(ar.notices.pendingDeletionsTitle(count)).toContain(expected);
});
