import { useDispatch } from 'react-redux';
import { showErrorToast } from '../components/Toast';
import { syncNow } from '../sync/synchronize';
import useAsyncAction from './useAsyncAction';

/** Returns `[startSync, isSyncing]`. A failure is shown as a toast. */
const useSyncNow = () => {
  const dispatch = useDispatch();

  return useAsyncAction(async () => {
    const errorCode = await dispatch(syncNow());
    if (errorCode) {
      showErrorToast(errorCode);
    }
  });
};

export default useSyncNow;
