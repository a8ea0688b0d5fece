import {
  createPersonExport,
  erasePerson,
  findPersonSubmissions,
  listPrivacyLog,
} from '../../api/privacy';
import { createQueryFn, CURSOR_PAGING, onlineApi } from '../onlineApi';

export const {
  useFindPersonSubmissionsQuery,
  useErasePersonMutation,
  useCreatePersonExportMutation,
  useListPrivacyLogInfiniteQuery,
} = onlineApi
  .enhanceEndpoints({ addTagTypes: ['PersonMatch', 'PrivacyLog'] })
  .injectEndpoints({
    endpoints: builder => ({
      findPersonSubmissions: builder.query({
        queryFn: createQueryFn(findPersonSubmissions),
        providesTags: ['PersonMatch'],
        keepUnusedDataFor: 0,
      }),
      erasePerson: builder.mutation({
        queryFn: createQueryFn(erasePerson),
        invalidatesTags: ['PersonMatch', 'PrivacyLog'],
      }),
      createPersonExport: builder.mutation({
        queryFn: createQueryFn(createPersonExport),
        invalidatesTags: ['PrivacyLog'],
      }),
      listPrivacyLog: builder.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: createQueryFn((api, { pageParam }) =>
          listPrivacyLog(api, pageParam),
        ),
        providesTags: ['PrivacyLog'],
      }),
    }),
  });
