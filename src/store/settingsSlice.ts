import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../domain/models';
import { allDataDeleted } from './actions';

const initialState: Settings = {
  includePhotos: true,
  includeNote: true,
  includeMapLink: true,
  photosBeforeMapLink: false,
  onboardingDone: false,
  keyboardDetectedActive: false,
  locale: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    // These two values are not preferences, so they are kept.
    builder.addCase(
      allDataDeleted,
      ({ onboardingDone, keyboardDetectedActive }) => ({
        ...initialState,
        onboardingDone,
        keyboardDetectedActive,
      }),
    ),
});

export const { settingsChanged } = settingsSlice.actions;
