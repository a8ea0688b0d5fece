import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  countByDay,
  filterSubmissions,
  listClusters,
  UNSENT_STATUSES,
} from '../../../domain/dataViews/localSubmissions';
import {
  DEFAULT_SORT,
  sortSubmissions,
} from '../../../domain/dataViews/sorting';
import useRefetchAfterSync from '../../../hooks/useRefetchAfterSync';
import { selectIsOnline } from '../../../store/connectivitySlice';
import {
  useCountViewRowsQuery,
  useListDayCountsQuery,
  useListMapClustersQuery,
  useListViewRowsInfiniteQuery,
  useListViewVersionsQuery,
} from '../../../store/endpoints/dataViews';
import {
  selectCachedVersions,
  selectLocalSubmissions,
} from '../../../store/selectors/dataViews';
import { selectOrganisation } from '../../../store/sessionSlice';

// Each hook returns an RTK Query result. The phone computes its `currentData` itself when it is
// offline, or when the status filter selects records that the server does not have.

const useIsLocal = filters =>
  !useSelector(selectIsOnline) || UNSENT_STATUSES.includes(filters.status);

const useViewQuery = ({
  useServerQuery,
  computeLocally,
  filters,
  parameters,
}) => {
  const isLocal = useIsLocal(filters);
  const { timeZone } = useSelector(selectOrganisation);
  const submissions = useSelector(state =>
    isLocal ? selectLocalSubmissions(state) : null,
  );
  const localData = useMemo(
    () =>
      submissions &&
      computeLocally(
        filterSubmissions(submissions, filters, timeZone),
        timeZone,
      ),
    [computeLocally, submissions, filters, timeZone],
  );
  const serverQuery = useServerQuery(
    { ...filters, ...parameters },
    { skip: isLocal },
  );
  useRefetchAfterSync(serverQuery);

  return isLocal ? { data: localData, currentData: localData } : serverQuery;
};

const countSubmissions = submissions => submissions.length;

export const useRowCount = filters =>
  useViewQuery({
    useServerQuery: useCountViewRowsQuery,
    computeLocally: countSubmissions,
    filters,
  });

export const useDayCounts = (filters, month) =>
  useViewQuery({
    useServerQuery: useListDayCountsQuery,
    computeLocally: countByDay,
    filters,
    parameters: { month },
  });

export const useClusters = (filters, viewport) =>
  useViewQuery({
    useServerQuery: useListMapClustersQuery,
    computeLocally: listClusters,
    filters,
    parameters: { viewport },
  });

/** Makes a refetch of `query` also refetch `otherQuery`. */
export const linkRefetch = (query, otherQuery) => ({
  ...query,
  refetch:
    query.refetch &&
    (() => Promise.all([query.refetch(), otherQuery.refetch()])),
});

/** Sorting by a field needs `layoutsByVersion`. */
export const useRows = (
  filters,
  { sort = DEFAULT_SORT, layoutsByVersion, limit } = {},
) =>
  useViewQuery({
    useServerQuery: useListViewRowsInfiniteQuery,
    computeLocally: useCallback(
      submissions => ({
        pages: [
          { items: sortSubmissions(submissions, sort, layoutsByVersion) },
        ],
      }),
      [sort, layoutsByVersion],
    ),
    filters,
    parameters: { ...sort, limit },
  });

export const useVersions = filters => {
  const isLocal = useIsLocal(filters);
  const cachedVersions = useSelector(state =>
    selectCachedVersions(state, filters.templateId),
  );
  const serverQuery = useListViewVersionsQuery(filters.templateId, {
    skip: isLocal,
  });

  return isLocal ? { currentData: cachedVersions } : serverQuery;
};
