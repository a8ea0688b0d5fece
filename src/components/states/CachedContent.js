import { useDispatch, useSelector } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import { selectCacheEntry } from '../../store/cachesSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectRefreshErrorCode } from '../../store/refreshSlice';
import { refreshNow } from '../../sync/synchronize';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders its children once the cache called `name` has been downloaded. */
const CachedContent = ({ name, children }) => {
  const dispatch = useDispatch();
  const isCached = useSelector(state => Boolean(selectCacheEntry(state, name)));
  const errorCode = useSelector(selectRefreshErrorCode);
  const isOnline = useSelector(selectIsOnline);
  const [retryRefresh, isRetrying] = useAsyncAction(() =>
    dispatch(refreshNow()),
  );

  if (isCached) {
    return children;
  }
  if ((errorCode || !isOnline) && !isRetrying) {
    return <ErrorState errorCode={errorCode} onRetry={retryRefresh} />;
  }
  return <Skeleton />;
};

export default CachedContent;
