import { getWorkingCopy } from '../../api/templates';
import { createQueryFn, onlineApi } from '../onlineApi';

export const { useGetWorkingCopyQuery } = onlineApi.injectEndpoints({
  endpoints: builder => ({
    getWorkingCopy: builder.query({
      queryFn: createQueryFn(getWorkingCopy),
      // The editor reads the result once, so a cached one would make it start from stale content.
      keepUnusedDataFor: 0,
    }),
  }),
});
