import { del, entries, get, keys, set } from 'idb-keyval';
import type { PhotoFileService } from '../../src/services/photoCapture';
import { UPLOAD_FILE_NAME } from '../../src/services/photoServerClient';

/** Keeps photos in IndexedDB. Temporary files and display URIs are object URLs. */
export async function createPhotoFiles(): Promise<PhotoFileService> {
  const storedFiles = await entries<string, Blob>();
  const displayUris = new Map(
    storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]),
  );

  return {
    async moveIntoDirectory(temporaryUri, localUri) {
      await set(localUri, await readBlob(temporaryUri));
      displayUris.set(localUri, temporaryUri);
    },
    getDisplayUri: localUri => displayUris.get(localUri) ?? 'data:,',
    async getUploadPart(localUri) {
      const blob = await get<Blob>(localUri);
      return blob ? new File([blob], UPLOAD_FILE_NAME, blob) : null;
    },
    listFiles: () => keys<string>(),
    removeFile: localUri => del(localUri),
    removeTemporaryFile: async uri => URL.revokeObjectURL(uri),
  };
}

export async function readBlob(objectUrl: string): Promise<Blob> {
  return (await fetch(objectUrl)).blob();
}
