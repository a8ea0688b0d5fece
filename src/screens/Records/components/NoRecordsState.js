import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/states/EmptyState';
import { selectIsOnline } from '../../../store/connectivitySlice';

const NoRecordsState = ({ hasFilters, onClearFilters }) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  if (hasFilters) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title={t('records.noMatches.title')}
        message={t('records.noMatches.message')}
        action={{
          label: t('records.noMatches.action'),
          onPress: onClearFilters,
        }}
      />
    );
  }

  const key = isOnline ? 'records.empty' : 'records.emptyOffline';
  return (
    <EmptyState
      icon="table-large"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    />
  );
};

export default NoRecordsState;
