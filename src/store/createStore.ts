import {
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { createFileListeners } from './listeners';
import { createPersistenceMiddleware } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import type { StoredState } from './storedState';

export type AppThunkDispatch = ThunkDispatch<
  RootState,
  Services,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppStore = ReturnType<typeof createStore>;

export function createStore(services: Services, storedState?: StoredState) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: storedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(
        createPersistenceMiddleware(services.storage),
        createFileListeners(services),
      ),
  });
}
