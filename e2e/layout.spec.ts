import { createAddress } from '../test/records';
import { expect, test } from './support/fixtures';

test('choosing Arabic mirrors the layout without a restart', async ({
  preview,
}) => {
  await preview.open();
  await preview.pressButton('Settings');
  const englishBox = await preview.getButton('Back').boundingBox();
  await preview.pressButton('Language, System');
  await preview.answerDialog('العربية');

  const arabicBox = await preview.getButton('رجوع').boundingBox();
  expect(arabicBox.x - englishBox.x).toBeGreaterThan(300);
});

test('the first invalid field gets focus, with its error in view', async ({
  preview,
}) => {
  await preview.open({ addresses: [createAddress({ mapUrl: 'hello' })] });
  await preview.getCard('Home').click();
  await preview.pressButton('Save');

  await expect(preview.getField('mapUrl')).toBeFocused();
  await expect(preview.getText('Paste a map share link')).toBeInViewport({
    ratio: 1,
  });
});

test('the field in use stays in view when a keyboard shortens the screen', async ({
  preview,
}) => {
  await preview.open();
  await preview.pressButton('Add address');
  await preview.getField('area').click();
  await preview.app.evaluate(phone => (phone.style.height = '420px'));

  await expect(preview.getField('area')).toBeInViewport({ ratio: 1 });
});

test('Return moves to the next field', async ({ preview }) => {
  await preview.open();
  await preview.pressButton('Add address');
  await preview.getField('label').press('Enter');

  await expect(preview.getField('unitNumber')).toBeFocused();
});
