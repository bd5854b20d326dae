import { addressSaved } from './addressBookSlice';
import type { AddressDraft } from './addressReducers';
import type { AppThunk } from './createStore';
import { tryPersist } from './persistence';
import { selectAddressById, selectCanAddAddress } from './selectors';

/** The only path that creates an address, so it enforces the free limit. */
export function saveAddress(
  draft: AddressDraft,
): AppThunk<'saved' | 'limitReached' | 'storageFailed'> {
  return (dispatch, getState) => {
    const isNew = !selectAddressById(getState(), draft.id);
    if (isNew && !selectCanAddAddress(getState())) {
      return 'limitReached';
    }
    const savedAt = new Date().toISOString();
    const isSaved = tryPersist(() =>
      dispatch(addressSaved({ ...draft, savedAt })),
    );
    return isSaved ? 'saved' : 'storageFailed';
  };
}
