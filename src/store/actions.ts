import { createAction } from '@reduxjs/toolkit';

// Events that more than one slice or listener handles.
export const appLaunched = createAction('app/launched');
export const appForegrounded = createAction('app/foregrounded');
export const allDataDeleted = createAction('app/allDataDeleted');
export const networkStatusChanged = createAction<{ isOnline: boolean }>(
  'app/networkStatusChanged',
);
