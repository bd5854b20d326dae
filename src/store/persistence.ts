import { isAction, type Middleware } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { StorageService } from '../services';
import { rootReducer, type RootState } from './rootReducer';
import { serializeStoredState, type StoredState } from './storedState';

class StorageWriteError extends Error {}

/**
 * Writes an action's result to storage before the store accepts the action. If the
 * write fails, `dispatch` throws and the state is unchanged. So nothing is shown or
 * sent that a restart would lose.
 */
export function createPersistenceMiddleware(
  storage: StorageService,
): Middleware<object, RootState> {
  return store => next => action => {
    if (isAction(action)) {
      const state = store.getState();
      const nextState = selectStoredState(rootReducer(state, action));
      if (!shallowEqual(selectStoredState(state), nextState)) {
        writeState(storage, nextState);
      }
    }
    return next(action);
  };
}

/** Runs `dispatchChange`, and returns false if storage refused the change. */
export function tryPersist(dispatchChange: () => void): boolean {
  try {
    dispatchChange();
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) {
      return false;
    }
    throw error;
  }
}

function selectStoredState(state: RootState): StoredState {
  const { addressBook, entitlement, settings } = state;
  return { addressBook, entitlement, settings };
}

function writeState(storage: StorageService, state: StoredState): void {
  try {
    storage.write(serializeStoredState(state));
  } catch (cause) {
    throw new StorageWriteError('storage.write failed', { cause });
  }
}
