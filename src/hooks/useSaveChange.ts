import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { tryPersist } from '../store/persistence';
import { useDialogs } from './useDialogs';
import { useAppDispatch } from './useStore';

/** Returns a `dispatch` that shows an alert, and returns false, if storage refuses the change. */
export function useSaveChange(): (action: UnknownAction) => boolean {
  const dispatch = useAppDispatch();
  const { showSaveError } = useDialogs();

  return useCallback(
    action => {
      const isSaved = tryPersist(() => dispatch(action));
      if (!isSaved) {
        showSaveError();
      }
      return isSaved;
    },
    [dispatch, showSaveError],
  );
}
