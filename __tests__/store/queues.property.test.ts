import * as fc from 'fast-check';
import { moveItem } from '../../src/domain/reorder';
import { allDataDeleted } from '../../src/store/actions';
import {
  addressDeleted,
  addressMoved,
  uploadRetryRequested,
} from '../../src/store/addressBookSlice';
import { createTestPhone } from '../support/createTestPhone';
import {
  advanceTime,
  launchStore,
  MINUTE_MS,
  SECOND_MS,
} from '../support/launchStore';

const createStep = (type, details = {}) =>
  fc.record({ type: fc.constant(type), ...details });
const addressId = fc.constantFrom('A', 'B', 'C');

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: createStep('save', {
      id: addressId,
      keptIndexes: fc.shuffledSubarray([0, 1, 2]),
      addedCount: fc.nat(3),
    }),
  },
  createStep('delete', { id: addressId }),
  createStep('move', { fromIndex: fc.nat(2), toIndex: fc.nat(2) }),
  createStep('setOnline', { isOnline: fc.boolean() }),
  createStep('setDelay', { seconds: fc.constantFrom(0, 5, 25, 200) }),
  createStep('setFailure', {
    failure: fc.constantFrom(null, 'lostResponse', 'unreachable', 429, 500),
  }),
  createStep('setStorageFull', { isFull: fc.constantFrom(false, false, true) }),
  {
    weight: 3,
    arbitrary: createStep('wait', { seconds: fc.constantFrom(0, 3, 21, 70) }),
  },
  createStep('restart'),
  createStep('deleteAll'),
);

/** Runs steps on the app, and on a model of what the user saved: `{ id, photoIds }[]`. */
async function createSimulation() {
  const phone = createTestPhone({ billing: { subscription: 'yearly' } });
  const simulation = { phone, app: await launchStore(phone), model: [] };
  let photoCount = 0;

  function applyChange(action, model) {
    if (!phone.isStorageFull) {
      simulation.app.dispatch(action);
      simulation.model = model;
    }
  }

  const handlers = {
    save({ id, keptIndexes, addedCount }) {
      const previous = simulation.model.find(address => address.id === id);
      const keptIds = keptIndexes.flatMap(
        index => previous?.photoIds[index] ?? [],
      );
      const addedIds = Array.from(
        { length: addedCount },
        () => `photo${++photoCount}`,
      );
      const photoIds = [...keptIds, ...addedIds].slice(0, 3);
      if (simulation.app.save(id, photoIds) !== 'saved') {
        return;
      }
      if (previous) {
        previous.photoIds = photoIds;
      } else {
        simulation.model.push({ id, photoIds });
      }
    },
    delete: ({ id }) =>
      applyChange(
        addressDeleted(id),
        simulation.model.filter(address => address.id !== id),
      ),
    move({ fromIndex, toIndex }) {
      if (Math.max(fromIndex, toIndex) < simulation.model.length) {
        applyChange(
          addressMoved({ fromIndex, toIndex }),
          moveItem(simulation.model, fromIndex, toIndex),
        );
      }
    },
    deleteAll: () => applyChange(allDataDeleted(), []),
    setOnline: ({ isOnline }) => phone.setOnline(isOnline),
    setDelay: ({ seconds }) => phone.server.setDelay(seconds * SECOND_MS),
    setFailure: ({ failure }) => phone.server.setFailure(failure),
    setStorageFull: ({ isFull }) => (phone.isStorageFull = isFull),
    wait: ({ seconds }) => advanceTime(seconds * SECOND_MS),
    restart: async () => (simulation.app = await simulation.app.restart()),
  };

  return Object.assign(simulation, {
    runStep: next => handlers[next.type](next),
  });
}

async function drainQueues({ phone, app }) {
  phone.isStorageFull = false;
  phone.server.setDelay(0);
  phone.server.setFailure(null);
  phone.setOnline(true);
  await advanceTime(40 * MINUTE_MS);
  app
    .getPhotos()
    .forEach(({ id }) => app.dispatch(uploadRetryRequested({ photoId: id })));
  await advanceTime(MINUTE_MS);
}

test('after any sequence of steps, the server and the snapshot match what the user saved', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 40, size: 'max' }),
      async steps => {
        const simulation = await createSimulation();
        for (const next of steps) {
          await simulation.runStep(next);
        }
        await drainQueues(simulation);

        const { phone, app, model } = simulation;
        const getLink = photoId =>
          app.getPhotos().find(({ id }) => id === photoId).shortUrl;
        const expectedLinks = model.flatMap(({ photoIds }) =>
          photoIds.map(getLink),
        );
        const expectedMessages = model.map(({ id, photoIds }) =>
          [
            `${id}: Villa 12`,
            ...photoIds.map(photoId => `Door: ${getLink(photoId)}`),
          ].join('\n'),
        );
        expect(phone.server.getShortUrls().sort()).toEqual(
          expectedLinks.sort(),
        );
        expect(phone.getKeys().map(key => key.message)).toEqual(
          expectedMessages,
        );
      },
    ),
    { seed: 20270110, numRuns: 150 },
  );
});
