import { createAddress, createAddresses, MAP_URL } from '../test/records';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh install shows onboarding, then the empty list', async ({
  preview,
}) => {
  await preview.openFreshInstall();
  await expect(preview.getText('Add your address')).toBeVisible();
  await preview.pressButton('Next');
  await preview.pressButton('Next');
  await preview.pressButton('Start');

  await expect(preview.getText('No addresses yet')).toBeVisible();
  await expect(preview.getButton('Add address')).toBeVisible();
});

test('acceptance check 2: a saved address appears as a card and as a key', async ({
  preview,
}) => {
  await preview.open();
  await preview.createHome();

  await expect(preview.getCard('Home')).toContainText('Villa 12');
  await expect(preview.getKey('Home')).toContainText('Villa 12');
});

test('acceptance check 3: a second address without a subscription opens the paywall', async ({
  preview,
}) => {
  await preview.open({ addresses: [createAddress()] });
  await preview.pressButton('New address');

  await expect(preview.getButton('Subscribe')).toBeVisible();
  await expect(preview.getField('label')).toBeHidden();
});

test('acceptance check 4: buying the yearly plan opens the editor for a second address', async ({
  preview,
}) => {
  await preview.open({ addresses: [createAddress()] });
  await preview.pressButton('New address');
  await preview.app.getByRole('radio', { name: 'Yearly' }).click();
  await preview.pressButton('Subscribe');
  await preview.fillFields({ label: 'Office', unitNumber: 'Suite 904' });
  await preview.pressButton('Save');

  await expect(preview.panel.getByLabel('Subscription')).toHaveValue('yearly');
  await expect(preview.getCard('Office')).toBeVisible();
  await expect(preview.getCard('Home')).toBeVisible();
});

test('acceptance check 5: three photos leave no slot for a fourth', async ({
  preview,
}) => {
  await preview.open();
  await preview.pressButton('Add address');
  await preview.addPhotos(3);

  await expect(preview.getButton(/^View photo/)).toHaveCount(3);
  await expect(preview.getButton('Add photo')).toBeHidden();
});

test('acceptance check 6: an invalid map link shows its message and saves nothing', async ({
  preview,
  page,
}) => {
  await preview.open();
  await preview.pressButton('Add address');
  await preview.fillFields({
    label: 'Home',
    unitNumber: '12',
    mapUrl: 'hello',
  });
  await preview.pressButton('Save');

  await expect(preview.getText('Paste a map share link')).toBeVisible();
  await page.reload();
  await expect(preview.getText('No addresses yet')).toBeVisible();
});

test('acceptance check 7: a key types the formula, with two Door lines', async ({
  preview,
}) => {
  await preview.open();
  await preview.createHome(
    {
      streetLine: 'Palm Street 4',
      area: 'Al Barsha',
      driverNote: 'Ring twice',
      mapUrl: MAP_URL,
    },
    2,
  );
  await preview.waitForUploads();

  const doorLine = expect.stringMatching(
    /^Door: http:\/\/localhost:\d+\/p\/\w{12}$/,
  );
  expect((await preview.typeMessage('Home')).split('\n')).toEqual([
    'Home: Villa 12, Palm Street 4, Al Barsha',
    'Note: Ring twice',
    `Map: ${MAP_URL}`,
    doorLine,
    doorLine,
  ]);
});

test('acceptance check 8: a photo saved offline uploads when the network returns', async ({
  preview,
}) => {
  await preview.open();
  await preview.panel.getByLabel('Offline').check();
  await preview.createHome({}, 1);
  await expect(preview.getText('Photo not yet shared')).toBeVisible();
  expect(await preview.typeMessage('Home')).toBe('Home: Villa 12');

  await preview.panel.getByLabel('Offline').uncheck();
  await preview.waitForUploads();

  expect(await preview.typeDoorLinks('Home')).toHaveLength(1);
});

test('acceptance check 9: without full access the keyboard prompts and lists nothing', async ({
  preview,
}) => {
  await preview.open({ addresses: [createAddress()] });
  await expect(preview.getKey('Home')).toBeVisible();
  await preview.panel.getByLabel('Full access').uncheck();

  await expect(preview.keyboard).toContainText(
    'Allow Full Access to read your addresses',
  );
  await expect(preview.getKey('Home')).toBeHidden();
});

test('acceptance check 10: turning the note off removes the Note line', async ({
  preview,
}) => {
  await preview.open({
    addresses: [createAddress({ driverNote: 'Ring twice' })],
  });
  expect(await preview.typeMessage('Home')).toContain('Note: Ring twice');

  await preview.pressButton('Settings');
  await preview.app.getByRole('switch', { name: 'Include note' }).uncheck();

  expect(await preview.typeMessage('Home')).toBe('Home: Villa 12');
});

test('acceptance check 11: deleting an address removes its card, key and links', async ({
  preview,
  request,
}) => {
  await preview.open();
  await preview.createHome({}, 2);
  await preview.waitForUploads();
  const links = await preview.typeDoorLinks('Home');
  const getStatuses = () =>
    Promise.all(links.map(async link => (await request.get(link)).status()));
  expect(await getStatuses()).toEqual([200, 200]);

  await preview.getCard('Home').click();
  await preview.pressButton('Delete');
  await preview.answerDialog('Delete');

  await expect(preview.getText('No addresses yet')).toBeVisible();
  await expect(preview.getKey('Home')).toBeHidden();
  await expect.poll(getStatuses).toEqual([404, 404]);
});

test('acceptance check 12: after a lapse all three keys work, and "+" opens the paywall', async ({
  preview,
}) => {
  const addresses = createAddresses(3);
  await preview.open({ addresses, billing: { subscription: 'yearly' } });
  await preview.panel.getByLabel('Subscription').selectOption('expired');

  for (const { label, unitNumber } of addresses) {
    expect(await preview.typeMessage(label)).toContain(
      `${label}: ${unitNumber}`,
    );
  }
  await preview.pressButton('New address');
  await expect(preview.getButton('Subscribe')).toBeVisible();
});
