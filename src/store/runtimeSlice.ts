import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** State that is not stored. The queues wait for the first network status. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: { isOnline: false, isSnapshotStale: false },
  reducers: {
    networkStatusChanged(
      state,
      { payload }: PayloadAction<{ isOnline: boolean }>,
    ) {
      state.isOnline = payload.isOnline;
    },
    /** Changes no state. The snapshot's listener handles it. */
    snapshotRequested() {},
    snapshotWriteFinished(
      state,
      { payload }: PayloadAction<{ isWritten: boolean }>,
    ) {
      state.isSnapshotStale = !payload.isWritten;
    },
  },
});

export const {
  networkStatusChanged,
  snapshotRequested,
  snapshotWriteFinished,
} = runtimeSlice.actions;
