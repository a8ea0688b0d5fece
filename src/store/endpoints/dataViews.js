import {
  countViewRows,
  listDayCounts,
  listMapClusters,
  listViewRows,
  listViewVersions,
} from '../../api/dataViews';
import { createQueryFn, CURSOR_PAGING, onlineApi } from '../onlineApi';

export const {
  useCountViewRowsQuery,
  useListDayCountsQuery,
  useListMapClustersQuery,
  useListViewRowsInfiniteQuery,
  useListViewVersionsQuery,
} = onlineApi.injectEndpoints({
  endpoints: builder => ({
    countViewRows: builder.query({ queryFn: createQueryFn(countViewRows) }),
    listDayCounts: builder.query({ queryFn: createQueryFn(listDayCounts) }),
    listMapClusters: builder.query({ queryFn: createQueryFn(listMapClusters) }),
    listViewRows: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      // Reopening a cached list would request every one of its pages again.
      keepUnusedDataFor: 0,
      queryFn: createQueryFn((api, { queryArg, pageParam }) =>
        listViewRows(api, { ...queryArg, cursor: pageParam }),
      ),
    }),
    listViewVersions: builder.query({
      queryFn: createQueryFn(listViewVersions),
    }),
  }),
});
