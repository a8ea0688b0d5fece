import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { Column } from '../../../components/Layout';
import Notice from '../../../components/Notice';

const LoadFailureNotice = ({ query }) => {
  const { t } = useTranslation();

  return (
    query.isError && (
      <Column padding="sm">
        <Notice tone="warning" message={t('calendar.loadFailed')}>
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={query.refetch}
          />
        </Notice>
      </Column>
    )
  );
};

export default LoadFailureNotice;
