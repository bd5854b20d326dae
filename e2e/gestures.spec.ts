import { createAddresses } from '../test/records';
import { expect, test } from './support/fixtures';

async function dragFrom(page, locator, offsetX, offsetY) {
  const { x, y, width, height } = await locator.boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + offsetX, startY + offsetY, { steps: 20 });
}

const getKeyLabels = preview => preview.keyboard.locator('strong');

test('dragging a handle reorders the keys', async ({ preview, page }) => {
  await preview.open({ addresses: createAddresses(3) });
  await dragFrom(page, preview.getButton('Reorder Address 1'), 0, 220);
  await page.mouse.up();

  await expect(getKeyLabels(preview)).toHaveText([
    'Address 2',
    'Address 3',
    'Address 1',
  ]);
});

test('holding a card at the bottom edge scrolls it to the end of 50', async ({
  preview,
  page,
}) => {
  await preview.open({ addresses: createAddresses(50) });
  await dragFrom(page, preview.getButton('Reorder Address 1'), 0, 660);
  await expect(preview.getCard('Address 50')).toBeInViewport({
    ratio: 1,
    timeout: 40_000,
  });
  await page.mouse.up();

  await expect(getKeyLabels(preview).last()).toHaveText('Address 1');
});

test('a list of 500 renders only the cards near the screen', async ({
  preview,
}) => {
  await preview.open({ addresses: createAddresses(500) });
  await preview.getCard('Address 15').waitFor();

  expect(await preview.getButton(/^Reorder/).count()).toBeLessThan(40);
});

for (const { locale, offsetX, title } of [
  { locale: 'en', offsetX: -150, title: 'Turn on the keyboard' },
  { locale: 'ar', offsetX: 150, title: 'فعّل لوحة المفاتيح' },
]) {
  test(`a swipe advances onboarding in the reading direction of "${locale}"`, async ({
    preview,
    page,
  }) => {
    await preview.open({ settings: { locale, onboardingDone: false } });
    await dragFrom(page, preview.app, offsetX, 0);
    await page.mouse.up();

    await expect(
      preview.app.getByRole('heading', { name: title }),
    ).toBeInViewport({ ratio: 1 });
  });
}
