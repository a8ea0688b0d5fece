import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import useHasRight from '../../../hooks/useHasRight';
import useSyncNow from '../../../hooks/useSyncNow';

const FormListEmpty = ({ query }) => {
  const { t } = useTranslation();
  const canBuildForms = useHasRight('buildForms');
  const [startSync, isSyncing] = useSyncNow();

  if (query) {
    return (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches', { query })}
        message={t('formList.noMatchesHint')}
      />
    );
  }
  if (canBuildForms) {
    return (
      <EmptyState
        icon="clipboard-plus-outline"
        title={t('formList.emptyAdmin')}
        message={t('formList.emptyAdminHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={t('formList.empty')}
      message={t('formList.emptyHint')}
      action={{
        label: t('formList.refresh'),
        icon: 'refresh',
        variant: 'outline',
        isBusy: isSyncing,
        onPress: startSync,
      }}
    />
  );
};

export default FormListEmpty;
