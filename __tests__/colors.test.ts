import { getContrast } from 'color2k';
import { darkColors, lightColors } from '../src/styles/colors';

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'secondaryText', 'primary'],
  card: ['text', 'secondaryText', 'primary', 'danger', 'success', 'orange'],
  input: ['text', 'secondaryText'],
  panel: ['text'],
  button: ['onButton'],
  warningBackground: ['warning'],
  successBackground: ['success'],
  mediaControl: ['onMedia'],
};

const pairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(
  ([background, textColors]) => textColors.map(text => [text, background]),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s appearance', (_name, colors) => {
  test.each(pairs)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        getContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
