import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { getErrorMessage } from '../../../i18n/errorMessages';

/** Reports a failed query beside content that stays visible. */
const RetryNotice = ({ query }) => {
  const { t } = useTranslation();

  if (!query.isError || query.isFetching) {
    return null;
  }
  return (
    <Notice tone="error" message={getErrorMessage(query.error.code)}>
      <Button
        variant="link"
        label={t('common.retry')}
        onPress={query.refetch}
      />
    </Notice>
  );
};

export default RetryNotice;
