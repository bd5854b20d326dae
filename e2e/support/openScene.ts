import { LANGUAGES } from '../../src/localization/createLocale';
import type { Preview } from './Preview';
import { createSampleData, renderDoorFiles } from './sampleData';
import type { Scene } from './scenes';

// Covers the longest animation, and the delay of a smooth scroll.
const ANIMATION_SETTLE_MS = 500;

export async function openScene(
  preview: Preview,
  scene: Scene,
  { language = 'en' as keyof typeof LANGUAGES, phoneSize = '390×844' } = {},
) {
  preview.strings = LANGUAGES[language].strings;
  const sample = createSampleData(preview.strings, language === 'ar');
  const seed = { ...sample, ...scene.getSeed?.(sample) };
  await preview.open({
    ...seed,
    files: await renderDoorFiles(),
    device: { ...seed.device, phoneSize },
  });
  await scene.navigate?.(preview);
  await preview.page.mouse.move(0, 0);
  await preview.page.waitForTimeout(ANIMATION_SETTLE_MS);
}
