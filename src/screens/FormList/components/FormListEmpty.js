import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/states/EmptyState';
import useHasRight from '../../../hooks/useHasRight';
import useSyncNow from '../../../hooks/useSyncNow';
import { ROUTES } from '../../../navigation/routes';
import { selectTemplates } from '../../../store/selectors/templates';

const FormListEmpty = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTemplates = useSelector(selectTemplates).length > 0;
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
  if (canBuildForms && hasTemplates) {
    return (
      <EmptyState
        icon="clipboard-edit-outline"
        title={t('formList.noneFillable')}
        message={t('formList.noneFillableHint')}
        action={{
          label: t('formList.openEditor'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate(ROUTES.templateList),
        }}
      />
    );
  }
  if (canBuildForms) {
    return (
      <EmptyState
        icon="clipboard-plus-outline"
        title={t('formList.emptyAdmin')}
        message={t('formList.emptyAdminHint')}
        action={{
          label: t('formList.newForm'),
          icon: 'plus',
          onPress: () => navigation.navigate(ROUTES.templatePresets),
        }}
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
