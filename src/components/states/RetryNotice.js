import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages';
import Notice from '../Notice';

/** Reports a failure beside content that stays visible. */
export const RetryNotice = ({ message, onRetry }) => {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

/** Renders nothing unless the RTK Query result is a failure. */
export const QueryRetryNotice = ({ query }) => {
  if (!query.isError || query.isFetching) {
    return null;
  }
  return (
    <RetryNotice
      message={getErrorMessage(query.error.code)}
      onRetry={query.refetch}
    />
  );
};
