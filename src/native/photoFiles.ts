import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFileService } from '../services/photoCapture';
import { UPLOAD_FILE_NAME } from '../services/photoServerClient';
import { convertPathToUri, convertUriToPath } from './fileUri';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(localUri: string): string {
  return `${PHOTO_DIRECTORY}/${localUri}`;
}

export const photoFiles: PhotoFileService = {
  async moveIntoDirectory(temporaryUri, localUri) {
    await mkdir(PHOTO_DIRECTORY);
    await moveFile(convertUriToPath(temporaryUri), getPath(localUri));
  },

  getDisplayUri: localUri => convertPathToUri(getPath(localUri)),

  // fetch reports a missing file as a network failure, so it is checked first.
  async getUploadPart(localUri) {
    const path = getPath(localUri);
    const uri = convertPathToUri(path);
    return (await exists(path))
      ? { uri, name: UPLOAD_FILE_NAME, type: 'image/jpeg' }
      : null;
  },

  listFiles: async () =>
    (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [],

  removeFile: localUri => unlink(getPath(localUri)),

  removeTemporaryFile: temporaryUri => unlink(convertUriToPath(temporaryUri)),
};
