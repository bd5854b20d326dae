import { saveAddress } from '../../src/store/addressThunks';
import { createStore } from '../../src/store/createStore';
import { startBackgroundTasks } from '../../src/store/startBackgroundTasks';
import { loadStoredState } from '../../src/store/storedState';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export const advanceTime = (milliseconds = 0) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/** Starts the app without its screens, on a phone from createTestPhone. */
export async function launchStore(phone) {
  let isTerminated = false;
  // A terminated process has no further effect, but its sent requests still arrive.
  const guardService = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, method]) => [
        name,
        (...parameters) =>
          isTerminated ? new Promise(() => {}) : method(...parameters),
      ]),
    );
  const { keyboard, photoFiles, photoServer, storage } = phone.services;
  const services = {
    ...phone.services,
    keyboard: guardService(keyboard),
    photoFiles: guardService(photoFiles),
    photoServer: guardService(photoServer),
    storage: guardService(storage),
  };

  const store = createStore(services, loadStoredState(storage).state);
  const stopTasks = startBackgroundTasks(store, services);
  await advanceTime();

  return {
    ...store,
    getPhotos: () => store.getState().addressBook.photos,

    /** Saves an address whose photos are `photoIds`, as the editor does. */
    save(id, photoIds = [], fields = {}) {
      const savedIds = store
        .getState()
        .addressBook.photos.map(photo => photo.id);
      const photos = photoIds.map(photoId => ({
        id: photoId,
        localUri: `${photoId}.jpg`,
      }));
      photos
        .filter(photo => !savedIds.includes(photo.id))
        .forEach(photo => phone.photoFiles.add(photo.localUri));
      const emptyFields = {
        streetLine: null,
        area: null,
        driverNote: null,
        mapUrl: null,
      };
      return store.dispatch(
        saveAddress({
          id,
          photos,
          fields: {
            label: id,
            unitNumber: 'Villa 12',
            ...emptyFields,
            ...fields,
          },
        }),
      );
    },

    restart() {
      isTerminated = true;
      stopTasks();
      return launchStore(phone);
    },
  };
}
