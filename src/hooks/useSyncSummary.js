import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../i18n/errorMessages';
import { formatElapsedTime } from '../i18n/format';
import { selectIsOnline } from '../store/connectivitySlice';
import { selectFailedCount, selectWaitingCount } from '../store/queueSlice';
import {
  selectLastRefreshedAt,
  selectRefreshErrorCode,
} from '../store/refreshSlice';
import useNow from './useNow';

const describeProblem = ({ t, isOnline, errorCode }) => {
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      subtitle: t('sync.offlineHint'),
    };
  }
  if (!errorCode) {
    return null;
  }
  const subtitle =
    errorCode === 'storage_write_failed'
      ? getErrorMessage(errorCode)
      : t('sync.unreachableHint');
  return { icon: 'cloud-alert-outline', tone: 'warning', subtitle };
};

const describeFirstDownload = ({ t, isOnline, errorCode }) =>
  isOnline && !errorCode
    ? {
        icon: 'cloud-download-outline',
        tone: 'accent',
        title: t('sync.neverSynced'),
        subtitle: t('sync.neverSyncedHint'),
      }
    : {
        icon: 'cloud-alert-outline',
        tone: 'warning',
        title: t('sync.notReady'),
        subtitle: isOnline
          ? getErrorMessage(errorCode)
          : t('sync.notReadyHint'),
      };

/** The state of sync as ListRow props: `icon`, `tone`, `title` and `subtitle`. */
const useSyncSummary = () => {
  const { t } = useTranslation();
  const now = useNow(30000);
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector(selectRefreshErrorCode);
  const waitingCount = useSelector(selectWaitingCount);
  const failedCount = useSelector(selectFailedCount);
  const lastRefreshedAt = useSelector(selectLastRefreshedAt);
  const problem = describeProblem({ t, isOnline, errorCode });

  if (waitingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'accent',
      title: t('sync.waitingCount', { count: waitingCount }),
      subtitle: t('sync.sendingHint'),
      ...problem,
    };
  }
  if (!lastRefreshedAt) {
    return describeFirstDownload({ t, isOnline, errorCode });
  }
  return {
    icon: 'cloud-check-outline',
    tone: 'success',
    title:
      problem || failedCount > 0
        ? t('sync.nothingWaiting')
        : t('sync.allSynced'),
    subtitle: t('sync.lastSynced', {
      time: formatElapsedTime(lastRefreshedAt, now),
    }),
    ...problem,
  };
};

export default useSyncSummary;
