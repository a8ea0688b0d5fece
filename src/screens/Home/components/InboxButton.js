import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import useNotificationPermission from '../../../hooks/useNotificationPermission';
import { ROUTES } from '../../../navigation/routes';
import { selectUnreadCount } from '../../../store/selectors/notifications';
import { makeStyles } from '../../../theme';

const MAX_BADGE_COUNT = 99;

/** Asks once, when the first notification shows what they are for, and never during a form. */
const usePermissionPrompt = hasUnread => {
  const isFocused = useIsFocused();
  const { status, enableNotifications } = useNotificationPermission();
  const shouldPrompt = hasUnread && isFocused && status === 'undetermined';

  useEffect(() => {
    if (shouldPrompt) {
      enableNotifications();
    }
  }, [shouldPrompt, enableNotifications]);
};

const InboxButton = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useSelector(selectUnreadCount);
  usePermissionPrompt(count > 0);

  return (
    <View>
      <IconButton
        icon="bell-outline"
        color="onBrand"
        label={
          count > 0
            ? t('notifications.bellUnread', { count })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate(ROUTES.inbox)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="onSecondary" maxFontSizeMultiplier={1.2}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
    pointerEvents: 'none',
  },
}));

export default InboxButton;
