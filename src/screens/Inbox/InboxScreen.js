import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import { Column } from '../../components/Layout';
import Notice from '../../components/Notice';
import List from '../../components/screen/List';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import SectionHeading from '../../components/SectionHeading';
import CachedContent from '../../components/states/CachedContent';
import EmptyState from '../../components/states/EmptyState';
import useAsyncAction from '../../hooks/useAsyncAction';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import useSyncNow from '../../hooks/useSyncNow';
import { formatRelativeDay } from '../../i18n/format';
import { selectUnreadCount } from '../../store/selectors/notifications';
import { markAllNotificationsRead } from '../../sync/notifications/readReceipts';
import NotificationCard from './components/NotificationCard';
import useInbox from './hooks/useInbox';

const InboxScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unreadCount = useSelector(selectUnreadCount);
  const { notifications, hasOlder, isLoadingOlder, loadOlder } = useInbox();
  const { isOff, enableNotifications } = useNotificationPermission();
  const [startSync] = useSyncNow();
  const [requestOlder] = useAsyncAction(() => loadOlder().unwrap());
  const [markAllRead] = useAsyncAction(() =>
    dispatch(markAllNotificationsRead()),
  );

  const renderNotification = (notification, index) => {
    const { createdAt } = notification;
    const previous = notifications[index - 1];
    const startsDay =
      !previous || !moment(createdAt).isSame(previous.createdAt, 'day');

    return (
      <Column gap="sm">
        {startsDay && <SectionHeading title={formatRelativeDay(createdAt)} />}
        <NotificationCard notification={notification} />
      </Column>
    );
  };

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0 &&
        t('notifications.unreadCount', { count: unreadCount })
      }
      action={
        unreadCount > 0 && {
          icon: 'check-all',
          label: t('notifications.markAllRead'),
          onPress: markAllRead,
        }
      }
    >
      <OfflineBanner message={t('notifications.offline')} />
      <CachedContent name="notifications">
        <List
          items={notifications}
          renderItem={renderNotification}
          header={
            isOff && (
              <Notice
                tone="warning"
                icon="bell-off-outline"
                message={t('notifications.permission.notice')}
                action={{
                  label: t('notifications.permission.turnOn'),
                  onPress: enableNotifications,
                }}
              />
            )
          }
          footer={
            hasOlder && (
              <Button
                variant="link"
                label={t('notifications.loadOlder')}
                isBusy={isLoadingOlder}
                onPress={requestOlder}
              />
            )
          }
          empty={
            <EmptyState
              icon="bell-outline"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          }
          onEndReached={hasOlder ? loadOlder : undefined}
          onRefresh={startSync}
        />
      </CachedContent>
    </Screen>
  );
};

export default InboxScreen;
