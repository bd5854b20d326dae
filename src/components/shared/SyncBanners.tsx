import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../localization';
import { snapshotRequested } from '../../store/runtimeSlice';
import { selectDelayedDeletionCount } from '../../store/selectors';
import { Banner } from './Banner';

/** Says when the keyboard or the photo server is behind the app's data. */
export function SyncBanners() {
  const { notices } = useStrings();
  const dispatch = useAppDispatch();
  const isSnapshotStale = useAppSelector(
    state => state.runtime.isSnapshotStale,
  );
  const deletionCount = useAppSelector(selectDelayedDeletionCount);
  return (
    <>
      {isSnapshotStale && (
        <Banner
          title={notices.staleSnapshotTitle}
          body={notices.staleSnapshotBody}
          onPress={() => dispatch(snapshotRequested())}
        />
      )}
      {deletionCount > 0 && (
        <Banner
          icon="cloud-offline"
          title={notices.pendingDeletionsTitle(deletionCount)}
          body={notices.pendingDeletionsBody}
        />
      )}
    </>
  );
}
