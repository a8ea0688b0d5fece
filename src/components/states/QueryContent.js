import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` for an RTK Query result. Loaded data stays visible during a refetch. */
const QueryContent = ({ query, children }) => {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState errorCode={query.error.code} onRetry={query.refetch} />;
  }
  return <Skeleton />;
};

export default QueryContent;
