import { searchSubmissions } from '../../api/search';
import { createQueryFn, CURSOR_PAGING, onlineApi } from '../onlineApi';

export const { useSearchSubmissionsInfiniteQuery } = onlineApi.injectEndpoints({
  endpoints: builder => ({
    searchSubmissions: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createQueryFn((api, { queryArg, pageParam }) =>
        searchSubmissions(api, { q: queryArg, cursor: pageParam }),
      ),
    }),
  }),
});
