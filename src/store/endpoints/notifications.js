import { listNotifications } from '../../api/notifications';
import { createQueryFn, onlineApi } from '../onlineApi';

export const { useListOlderNotificationsInfiniteQuery } = onlineApi
  .enhanceEndpoints({ addTagTypes: ['Notification'] })
  .injectEndpoints({
    endpoints: builder => ({
      /** The pages after the cached one, whose `nextCursor` is the argument. */
      listOlderNotifications: builder.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        queryFn: createQueryFn((api, { queryArg, pageParam }) =>
          listNotifications(api, { cursor: pageParam ?? queryArg }),
        ),
        providesTags: ['Notification'],
      }),
    }),
  });

export const invalidateOlderNotifications = () =>
  onlineApi.util.invalidateTags(['Notification']);
