import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { networkStatusChanged } from './actions';

/** State that is not stored. The queues wait for the first network status. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: { isOnline: false, isSnapshotStale: false },
  reducers: {
    snapshotRetryRequested() {},
    snapshotWriteFinished(
      state,
      { payload }: PayloadAction<{ isWritten: boolean }>,
    ) {
      state.isSnapshotStale = !payload.isWritten;
    },
  },
  extraReducers: builder =>
    builder.addCase(networkStatusChanged, (state, { payload }) => {
      state.isOnline = payload.isOnline;
    }),
});

export const { snapshotRetryRequested, snapshotWriteFinished } =
  runtimeSlice.actions;
