import { listGroups } from '../../api/groups';
import { createQueryFn, onlineApi } from '../onlineApi';

export const { useListGroupsQuery } = onlineApi
  .enhanceEndpoints({ addTagTypes: ['Group'] })
  .injectEndpoints({
    endpoints: builder => ({
      listGroups: builder.query({
        queryFn: createQueryFn(listGroups),
        providesTags: ['Group'],
      }),
    }),
  });
