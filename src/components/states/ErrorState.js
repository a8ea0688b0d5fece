import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../i18n/errorMessages';
import { selectIsOnline } from '../../store/connectivitySlice';
import EmptyState from './EmptyState';

const describeError = ({ t, errorCode, isOnline, onRetry }) => {
  if (errorCode === 'missing_right') {
    return {
      icon: 'lock-outline',
      tone: 'textMuted',
      title: t('common.noPermission'),
      message: t('common.noPermissionHint'),
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: t('common.offline'),
      message: t('common.offlineHint'),
    };
  }
  return {
    icon: 'cloud-alert-outline',
    tone: 'error',
    title: t('common.loadFailed'),
    message: getErrorMessage(errorCode),
    action: onRetry && {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: onRetry,
    },
  };
};

/** The offline, no-permission or error state of a screen that has nothing to show. */
const ErrorState = ({ errorCode, onRetry }) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  return (
    <ScrollView>
      <EmptyState {...describeError({ t, errorCode, isOnline, onRetry })} />
    </ScrollView>
  );
};

export default ErrorState;
