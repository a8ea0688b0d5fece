import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { applyReadReceipt } from '../../../domain/notifications';
import { useListOlderNotificationsInfiniteQuery } from '../../../store/endpoints/notifications';
import {
  selectNotifications,
  selectOlderNotificationsCursor,
  selectPendingReceipt,
} from '../../../store/selectors/notifications';

/** The cached notifications, followed by the older pages, which need a connection. */
const useInbox = () => {
  const latestItems = useSelector(selectNotifications);
  const receipt = useSelector(selectPendingReceipt);
  const cursor = useSelector(selectOlderNotificationsCursor);
  const query = useListOlderNotificationsInfiniteQuery(cursor ?? skipToken);
  const olderItems = query.currentData?.pages.flatMap(page => page.items) ?? [];

  return {
    notifications: [...latestItems, ...applyReadReceipt(olderItems, receipt)],
    hasOlder: Boolean(cursor) && (!query.currentData || query.hasNextPage),
    isLoadingOlder: query.isFetching,
    loadOlder: () =>
      query.currentData ? query.fetchNextPage() : query.refetch(),
  };
};

export default useInbox;
