import sharp from 'sharp';
import { createJpeg } from '../test/images';
import { MAP_URL } from '../test/records';
import { expect, test } from './support/fixtures';

test.beforeEach(({ preview }) => preview.open());

test('the Door link that a key types opens the saved photo', async ({
  preview,
  page,
  request,
}) => {
  await preview.pressButton('Add address');
  await preview.fillFields({
    label: 'Home',
    unitNumber: 'Villa 12',
    driverNote: 'Ring twice',
    mapUrl: MAP_URL,
  });
  await preview.chooseFile(await createJpeg(2400, 3200));
  await preview.getButton('View photo 1').waitFor();
  await preview.pressButton('Save');
  await preview.getCard('Home').waitFor();
  await preview.waitForUploads();

  const [link] = await preview.typeDoorLinks('Home');
  await expect(preview.composer).toHaveValue(
    `Home: Villa 12\nNote: Ring twice\nMap: ${MAP_URL}\nDoor: ${link}`,
  );
  await page.goto(link);
  const imageUrl = await page.locator('img').evaluate(image => image.src);
  const image = await (await request.get(imageUrl)).body();
  expect(await sharp(image).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('a sent message shows the preview from the Open Graph tags', async ({
  preview,
}) => {
  await preview.createHome({}, 1);
  await preview.waitForUploads();
  await preview.typeMessage('Home');
  await preview.chat.getByRole('button', { name: 'Send' }).click();

  await expect(preview.chat.getByRole('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('a camera photo is uploaded', async ({ preview }) => {
  await preview.createHome();
  await preview.getCard('Home').click();
  await preview.pressButton('Add photo');
  await preview.answerDialog('Take photo');
  await preview.pressButton('Take photo');
  await preview.pressButton('Use photo');
  await preview.getButton('View photo 1').waitFor();
  await preview.pressButton('Save');

  await expect.poll(() => preview.typeDoorLinks('Home')).toHaveLength(1);
});

test('a photo that is pending at a reload uploads afterwards', async ({
  preview,
  page,
}) => {
  await preview.panel.getByLabel('Offline').check();
  await preview.createHome({}, 1);
  await page.reload();
  await preview.panel.getByLabel('Offline').uncheck();

  await expect.poll(() => preview.typeDoorLinks('Home')).toHaveLength(1);
});

test('a photo whose upload response was lost is deleted with its address', async ({
  preview,
  page,
  request,
}) => {
  let link;
  await page.route('**/photos', async route => {
    const headers = {
      'Idempotency-Key': route.request().headers()['idempotency-key'],
    };
    const photo = {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await createJpeg(),
    };
    const response = await request.post(route.request().url(), {
      headers,
      multipart: { photo },
    });
    link = (await response.json()).shortUrl;
    await route.abort();
  });
  await preview.createHome({}, 1);
  await expect.poll(() => link).toBeDefined();

  await preview.getCard('Home').click();
  await preview.pressButton('Delete');
  await preview.answerDialog('Delete');

  await expect.poll(async () => (await request.get(link)).status()).toBe(404);
});

test('"Delete all data" while offline removes the links after a reload and a reconnect', async ({
  preview,
  page,
  request,
}) => {
  await preview.createHome({}, 1);
  await preview.waitForUploads();
  const [link] = await preview.typeDoorLinks('Home');
  await preview.panel.getByLabel('Offline').check();
  await preview.pressButton('Settings');
  await preview.pressButton('Delete all data');
  await preview.answerDialog('Delete all');
  await page.reload();
  await expect(
    preview.getText('1 photo still waiting to be removed'),
  ).toBeVisible();

  await preview.panel.getByLabel('Offline').uncheck();

  await expect.poll(async () => (await request.get(link)).status()).toBe(404);
});
