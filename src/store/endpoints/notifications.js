import { listNotifications } from '../../api/notifications';
import { createQueryFn, CURSOR_PAGING, onlineApi } from '../onlineApi';

export const { useListOlderNotificationsInfiniteQuery } = onlineApi
  .enhanceEndpoints({ addTagTypes: ['Notification'] })
  .injectEndpoints({
    endpoints: builder => ({
      /** The pages after the cached one, whose `nextCursor` is the argument. */
      listOlderNotifications: builder.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: createQueryFn((api, { queryArg, pageParam }) =>
          listNotifications(api, { cursor: pageParam ?? queryArg }),
        ),
        providesTags: ['Notification'],
      }),
    }),
  });

export const invalidateOlderNotifications = () =>
  onlineApi.util.invalidateTags(['Notification']);
