import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Says why `file`, a result of useMediaUri, has not loaded. */
const MediaLoadNotice = ({ file: { errorCode, retry } }) => {
  const { t } = useTranslation();

  if (errorCode === 'offline') {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={t('common.offlineHint')}
      />
    );
  }
  return (
    Boolean(errorCode) && (
      <Notice
        tone="error"
        message={getErrorMessage(errorCode)}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    )
  );
};

export default MediaLoadNotice;
