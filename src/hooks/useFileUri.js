import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectivitySlice';

const NO_RESULT = { key: null, uri: null, errorCode: null };

/**
 * Dispatches the memoised thunk `loadUri`, and again when connectivity changes. `key` identifies
 * the file, so a recycled list row never shows its previous one. Without a `key` nothing loads.
 */
const useFileUri = (key, loadUri) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(NO_RESULT);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isActive = true;
    const storeResult = attributes =>
      isActive && setResult({ ...NO_RESULT, key, ...attributes });

    if (key) {
      dispatch(loadUri).then(
        uri => storeResult({ uri }),
        error => storeResult({ errorCode: error.code ?? 'unknown' }),
      );
    }
    return () => {
      isActive = false;
    };
  }, [dispatch, key, loadUri, isOnline, retryCount]);

  const retry = useCallback(() => {
    setResult(NO_RESULT);
    setRetryCount(count => count + 1);
  }, []);

  const { uri, errorCode } = result.key === key ? result : NO_RESULT;
  return {
    uri,
    errorCode,
    isLoading: Boolean(key) && !uri && !errorCode,
    retry,
  };
};

export default useFileUri;
