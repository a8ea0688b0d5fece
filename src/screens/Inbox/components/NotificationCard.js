import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Card from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { isUnread } from '../../../domain/notifications';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { formatTime } from '../../../i18n/format';
import { getNotificationMessage } from '../../../i18n/notificationMessages';
import { navigateToSubject } from '../../../navigation/notificationRoutes';
import { markNotificationRead } from '../../../sync/notifications/readReceipts';
import { makeStyles } from '../../../theme';

const BADGES = {
  taskAssigned: { icon: 'calendar-plus', tone: 'accent' },
  taskRescheduled: { icon: 'calendar-clock', tone: 'warning' },
  taskCancelled: { icon: 'calendar-remove', tone: 'error' },
  taskEditReplaced: { icon: 'calendar-edit', tone: 'warning' },
  reportReady: { icon: 'file-check-outline', tone: 'success' },
  reportFailed: { icon: 'file-alert-outline', tone: 'error' },
};

const NotificationCard = ({ notification }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { icon, tone } = BADGES[notification.kind];

  const [openNotification] = useAsyncAction(async () => {
    navigation.dispatch(navigateToSubject(notification));
    if (isUnread(notification)) {
      await dispatch(markNotificationRead(notification.id));
    }
  });

  return (
    <Card>
      <ListRow
        icon={icon}
        tone={isUnread(notification) ? tone : 'textMuted'}
        title={notification.title}
        tag={
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatTime(notification.createdAt)}
          </Text>
        }
        onPress={openNotification}
      >
        <Row gap="sm">
          <Column fill>
            <Text variant="caption" color="textMuted">
              {getNotificationMessage(notification)}
            </Text>
          </Column>
          {isUnread(notification) && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              style={styles.unreadDot}
            />
          )}
        </Row>
      </ListRow>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));

export default NotificationCard;
