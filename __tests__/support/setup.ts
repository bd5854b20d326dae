import { TIMESTAMP } from '../../test/records';

// The first test of a file includes compiling React Native.
jest.setTimeout(120_000);

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(TIMESTAMP),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
});
