import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectCachedSubmissions } from '../store/selectors/submissions';

/** Refetches a query of submissions once the server has accepted one of the user's changes. */
const useRefetchAfterSync = ({ isFetching, isUninitialized, refetch }) => {
  const submissions = useSelector(selectCachedSubmissions);
  const previousSubmissions = useRef(submissions);

  useEffect(() => {
    // RTK Query ignores a refetch while a request, which may predate the change, is in flight.
    if (isFetching || submissions === previousSubmissions.current) {
      return;
    }
    previousSubmissions.current = submissions;
    if (!isUninitialized) {
      refetch();
    }
  }, [submissions, isFetching, isUninitialized, refetch]);
};

export default useRefetchAfterSync;
