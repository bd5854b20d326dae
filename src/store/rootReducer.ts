import { combineSlices } from '@reduxjs/toolkit';
import { addressBookSlice } from './addressBookSlice';
import { entitlementSlice } from './entitlementSlice';
import { runtimeSlice } from './runtimeSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  addressBookSlice,
  entitlementSlice,
  runtimeSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
