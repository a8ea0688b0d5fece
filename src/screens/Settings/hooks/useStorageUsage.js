import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnsentCount } from '../../../store/queueSlice';
import { measureStorage } from '../../../sync/media/storageSpace';

/** Returns `{ usage, errorCode, refreshUsage }`. `usage` is undefined until it is measured. */
const useStorageUsage = () => {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const [result, setResult] = useState({});

  const refreshUsage = useCallback(
    () =>
      dispatch(measureStorage()).then(
        usage => setResult({ usage }),
        error => setResult({ errorCode: error.code }),
      ),
    [dispatch],
  );

  // A record that syncs moves its files from unsent to cached.
  useEffect(() => {
    refreshUsage();
  }, [refreshUsage, unsentCount]);

  return { ...result, refreshUsage };
};

export default useStorageUsage;
