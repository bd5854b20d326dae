import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../domain/models';

const initialState: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  checkedAt: new Date(0).toISOString(),
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChecked: (_state, { payload }: PayloadAction<Entitlement>) =>
      payload,
  },
});

export const { entitlementChecked } = entitlementSlice.actions;
