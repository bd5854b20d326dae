import { screen } from '@testing-library/react-native';
import {
  createAddress,
  createUploadedPhoto,
  MAP_URL,
} from '../../test/records';
import {
  addGalleryPhoto,
  renderHomeEditor,
  toggleSwitch,
  typeText,
} from '../support/renderApp';

const renderPreview = (fields, settings) =>
  renderHomeEditor({
    addresses: [createAddress(fields)],
    photos: [createUploadedPhoto('door')],
    settings,
  });
const queryPreviewPhoto = () => screen.queryByLabelText('Link preview');

test("the preview shows each line of the key's message", async () => {
  const phone = await renderPreview({
    driverNote: 'Ring twice',
    mapUrl: MAP_URL,
  });

  const lines = screen.getAllByText(/^(Home|Note|Map|Door): /);
  phone
    .getKeys()[0]
    .message.split('\n')
    .forEach((line, index) => expect(lines[index]).toHaveTextContent(line));
});

test('the preview follows typing', async () => {
  await renderPreview();
  await typeText('Area or city', 'Mirdif');

  expect(screen.getByText('Home: Villa 12, Mirdif')).toBeOnTheScreen();
});

test('the photo is previewed when its link is first', async () => {
  await renderPreview();

  expect(queryPreviewPhoto()).toBeOnTheScreen();
});

test.each([
  [{ mapUrl: MAP_URL }, /sees the map instead/],
  [{ driverNote: 'Gate pass: tower.ae/pass' }, /sees the link in your text/],
])(
  'with %j first, an explanation replaces the photo',
  async (fields, explanation) => {
    await renderPreview(fields);

    expect(queryPreviewPhoto()).toBeNull();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  },
);

test('the offered switch puts the photo before the map link', async () => {
  await renderPreview({ mapUrl: MAP_URL });
  await toggleSwitch('Photos before map link', true);

  expect(queryPreviewPhoto()).toBeOnTheScreen();
});

test('no photo is previewed when photos are left out of the message', async () => {
  await renderPreview({}, { includePhotos: false });

  expect(queryPreviewPhoto()).toBeNull();
});

test('a new photo counts as not yet shared', async () => {
  await addGalleryPhoto(await renderPreview());

  expect(screen.getByText('1 photo not yet shared')).toBeOnTheScreen();
});
