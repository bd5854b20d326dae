import '../support/mockNativeLibraries';
import * as fs from '@dr.pogodin/react-native-fs';
import { createMMKV } from 'react-native-mmkv';
import { photoFiles } from '../../src/native/photoFiles';
import { createStorageService } from '../../src/native/storage';

const DIRECTORY = '/new container/Documents/photos';
const PHOTO_URI = 'file:///new%20container/Documents/photos/door.jpg';

test('MMKV recovers its data after a checksum error', () => {
  createStorageService();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'doorkey',
    recoveryStrategy: 'recover-on-error',
  });
});

test('the state is stored under the key "state"', () => {
  createStorageService().write('{}');

  expect(createMMKV.mock.results[0].value.set).toHaveBeenCalledWith(
    'state',
    '{}',
  );
});

test('empty storage reads as null', () => {
  expect(createStorageService().read()).toBeNull();
});

test('a stored localUri resolves against the current container', () => {
  expect(photoFiles.getDisplayUri('door.jpg')).toBe(PHOTO_URI);
});

test('a resized photo is moved by path into the photo directory', async () => {
  await photoFiles.moveIntoDirectory(
    'file:///new%20container/Caches/a.jpg',
    'door.jpg',
  );

  expect(fs.mkdir).toHaveBeenCalledWith(DIRECTORY);
  expect(fs.moveFile).toHaveBeenCalledWith(
    '/new container/Caches/a.jpg',
    `${DIRECTORY}/door.jpg`,
  );
});

test('the upload part has a neutral file name', async () => {
  expect(await photoFiles.getUploadPart('door.jpg')).toEqual({
    uri: PHOTO_URI,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('a missing file has no upload part', async () => {
  fs.exists.mockResolvedValueOnce(false);

  expect(await photoFiles.getUploadPart('door.jpg')).toBeNull();
});

test('a missing directory is not read', async () => {
  fs.exists.mockResolvedValueOnce(false);
  await photoFiles.listFiles();

  expect(fs.readdir).not.toHaveBeenCalled();
});

test.each([
  ['removeFile', 'door.jpg', `${DIRECTORY}/door.jpg`],
  ['removeTemporaryFile', 'file:///tmp/a%20b.jpg', '/tmp/a b.jpg'],
])('%s unlinks a path', async (method, parameter, expectedPath) => {
  await photoFiles[method](parameter);

  expect(fs.unlink).toHaveBeenCalledWith(expectedPath);
});
