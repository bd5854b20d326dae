import { test } from './support/fixtures';
import { openScene } from './support/openScene';
import { renderDoorFiles } from './support/sampleData';
import { SCENES } from './support/scenes';

const VARIANTS = [
  { name: 'light' },
  { name: 'dark', colorScheme: 'dark' },
  { name: 'arabic', language: 'ar' },
  { name: 'small', phoneSize: '320×568', isMainOnly: true },
  { name: 'large-text', textScale: 2, isMainOnly: true },
];

/** Imitates Dynamic Type, which react-native-web lacks. Icons and drawings keep their size. */
function scaleText(phone, textScale) {
  const MAX_TITLE_SCALE = 1.3;
  const fixedSizeText =
    '[aria-hidden="true"] > * [dir], [style*="font-family"]';
  const elements = [
    ...phone.querySelectorAll('[dir="auto"], input, textarea'),
  ].filter(element => !element.matches(fixedSizeText));
  for (const element of elements) {
    const isScreenTitle = element.matches('h1:has(+ button), button + h1');
    const scale = isScreenTitle ? MAX_TITLE_SCALE : textScale;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

for (const variant of VARIANTS) {
  const getPath = name => `screenshots/${variant.name}/${name}.png`;

  test.describe(variant.name, () => {
    test.use({
      colorScheme: variant.colorScheme,
      locale: variant.language === 'ar' ? 'ar-AE' : 'en-GB',
    });

    for (const [name, scene] of Object.entries(SCENES)) {
      if (scene.isMain || !variant.isMainOnly) {
        test(name, async ({ preview, page }) => {
          await openScene(preview, scene, variant);
          if (variant.textScale) {
            await preview.app.evaluate(scaleText, variant.textScale);
            await page.waitForTimeout(200);
          }
          await preview.app.screenshot({ path: getPath(name) });
        });
      }
    }

    if (!variant.isMainOnly) {
      test('chat and driver pages', async ({ preview, page }) => {
        await openScene(preview, { getSeed: () => ({ photos: [] }) }, variant);
        const { editor, onboarding, photos } = preview.strings;
        await preview.getCard(onboarding.sampleHome).click();
        await preview.chooseFile((await renderDoorFiles())['blue.jpg']);
        await preview.getButton(photos.view(1)).waitFor();
        await preview.pressButton(editor.save);
        await preview.getCard(onboarding.sampleHome).waitFor();
        await preview.waitForUploads();
        const [link] = await preview.typeDoorLinks(onboarding.sampleHome);
        await preview.chat.getByRole('button', { name: 'Send' }).click();
        await preview.chat.getByRole('img').evaluate(image => image.decode());
        await preview.chat.screenshot({ path: getPath('chat') });

        await page.setViewportSize({ width: 390, height: 844 });
        await page.goto(link);
        await page.screenshot({ path: getPath('driver-page') });
        await page.goto(link.replace(/\w+$/, '000000000000'));
        await page.screenshot({ path: getPath('driver-page-404') });
      });
    }
  });
}
