import { screen } from '@testing-library/react-native';
import {
  createAddress,
  createPendingPhoto,
  createUploadedPhoto,
} from '../../test/records';
import {
  addGalleryPhoto,
  answerDialog,
  getButton,
  pressButton,
  queryButton,
  renderHomeEditor,
  runAndSettle,
} from '../support/renderApp';

const renderPhotos = (...photos) =>
  renderHomeEditor({ addresses: [createAddress()], photos });
const renderTwoPhotos = () =>
  renderPhotos(
    createUploadedPhoto('first'),
    createUploadedPhoto('second', { position: 1 }),
  );
const createFailedPhoto = overrides =>
  createPendingPhoto('door', { uploadState: 'failed', ...overrides });

async function discardDraft(phone) {
  await pressButton('Close');
  await answerDialog(phone, 'Discard');
}

function delayResize(phone) {
  phone.services.resizer.resizePhoto.mockReturnValueOnce(
    new Promise(resolve =>
      setTimeout(resolve, 60_000, 'file:///tmp/resized.jpg'),
    ),
  );
}

test('a photo is resized to 1600 px at quality 80', async () => {
  const phone = await renderPhotos();
  await addGalleryPhoto(phone);

  expect(phone.services.resizer.resizePhoto).toHaveBeenCalledWith(
    expect.any(String),
    { maxEdgePixels: 1600, qualityPercent: 80 },
  );
});

test('the original, which has location metadata, is removed', async () => {
  const phone = await renderPhotos();
  await addGalleryPhoto(phone);

  expect(phone.temporaryFiles.size).toBe(0);
});

test('a photo is uploaded on Save and not before', async () => {
  const phone = await renderPhotos();
  await addGalleryPhoto(phone);
  expect(phone.server.requests).toEqual([]);

  await pressButton('Save');
  expect(phone.server.getShortUrls()).toHaveLength(1);
});

test('a third photo hides the add slot', async () => {
  await addGalleryPhoto(await renderTwoPhotos());

  expect(queryButton('Add photo')).toBeNull();
});

test('moving a photo earlier reorders the Door lines', async () => {
  const phone = await renderTwoPhotos();
  await pressButton('Move photo 2 earlier');
  await pressButton('Save');

  expect(phone.getKeys()[0].message).toMatch(/\/second\n.*\/first$/);
});

test('a photo opens at full size', async () => {
  await renderTwoPhotos();
  await pressButton('View photo 2');

  expect(screen.getByLabelText('Photo 2')).toBeOnTheScreen();
});

test('saving removes the files of removed photos, old and new', async () => {
  const phone = await renderTwoPhotos();
  await addGalleryPhoto(phone);
  await pressButton('Remove photo 3');
  await pressButton('Remove photo 1');
  await pressButton('Save');

  expect([...phone.photoFiles]).toEqual(['second.jpg']);
});

test("discarding removes the draft's files and nothing else", async () => {
  const phone = await renderTwoPhotos();
  await pressButton('Remove photo 1');
  await addGalleryPhoto(phone);
  await discardDraft(phone);

  expect([...phone.photoFiles]).toEqual(['first.jpg', 'second.jpg']);
});

test('Save is disabled while a photo is being prepared', async () => {
  const phone = await renderPhotos();
  delayResize(phone);
  await addGalleryPhoto(phone);

  expect(getButton('Save')).toBeDisabled();
});

test('a photo that is ready after the editor closed leaves no file', async () => {
  const phone = await renderPhotos();
  delayResize(phone);
  await addGalleryPhoto(phone);
  await discardDraft(phone);
  await runAndSettle(() => jest.advanceTimersByTime(60_000));

  expect(phone.photoFiles.size).toBe(0);
});

test('denied gallery access offers Settings', async () => {
  const phone = await renderPhotos();
  phone.services.gallery.pickPhoto.mockResolvedValue({ status: 'denied' });
  await addGalleryPhoto(phone);
  await pressButton('Open Settings');

  expect(phone.services.system.openAppSettings).toHaveBeenCalled();
});

test('an unreadable picture is explained, and the address can still be saved', async () => {
  const phone = await renderPhotos();
  phone.services.resizer.resizePhoto.mockRejectedValue(
    new Error('Not an image'),
  );
  await addGalleryPhoto(phone);

  expect(screen.getByText('That picture can’t be opened')).toBeOnTheScreen();
  expect(getButton('Save')).toBeEnabled();
});

test.each([
  [
    { uploadError: 'timeout', nextAttemptAt: '2027-01-10T12:05:00.000Z' },
    /^Upload failed. Trying again at \d+:\d\d/,
  ],
  [{ uploadError: 'serverError' }, 'Upload failed.'],
  [{ uploadError: 'refused' }, 'The photo server didn’t accept it.'],
  [{ uploadError: 'missingFile' }, /^Its file is missing/],
])('the failure %j is explained', async (failure, expectedText) => {
  await renderPhotos(createFailedPhoto(failure));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('being offline is given as the reason', async () => {
  const phone = await renderPhotos(
    createFailedPhoto({
      uploadError: 'timeout',
      nextAttemptAt: '2027-01-10T12:05:00.000Z',
    }),
  );
  await runAndSettle(() => phone.setOnline(false));

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('a link from a retry in the editor is kept by the next Save', async () => {
  const phone = await renderPhotos(
    createFailedPhoto({ uploadError: 'refused' }),
  );
  await pressButton('Retry');
  await pressButton('Save');

  expect(phone.getKeys()[0].message).toBe(
    `Home: Villa 12\nDoor: ${phone.server.getShortUrls()}`,
  );
});

test('an empty slot offers the camera and the gallery', async () => {
  const phone = await renderPhotos();
  await pressButton('Empty slot 3');

  expect(phone.dialog.actions.map(action => action.label)).toEqual([
    'Take photo',
    'Choose from gallery',
    'Cancel',
  ]);
});
