import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SearchInput from '../../components/inputs/SearchInput';
import List from '../../components/screen/List';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import CachedContent from '../../components/states/CachedContent';
import { matchesQuery } from '../../domain/text';
import useHasRight from '../../hooks/useHasRight';
import { useMenuLabel } from '../../hooks/useMenu';
import useSyncNow from '../../hooks/useSyncNow';
import { ROUTES } from '../../navigation/routes';
import { selectFillableVersions } from '../../store/selectors/templates';
import FormListEmpty from './components/FormListEmpty';
import TemplateCard from './components/TemplateCard';

const MAX_TEMPLATES_WITHOUT_SEARCH = 7;

const FormListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const title = useMenuLabel('forms');
  const canBuildForms = useHasRight('buildForms');
  const versions = useSelector(selectFillableVersions);
  const [startSync] = useSyncNow();
  const [query, setQuery] = useState('');
  const isSearchable =
    versions.length > MAX_TEMPLATES_WITHOUT_SEARCH || query !== '';

  return (
    <Screen
      title={title}
      action={
        canBuildForms && {
          icon: 'pencil-outline',
          label: t('formList.editForms'),
          onPress: () => navigation.navigate(ROUTES.templateList),
        }
      }
    >
      <OfflineBanner message={t('formList.offline')} />
      <CachedContent name="templates">
        <List
          items={versions.filter(version => matchesQuery(version.name, query))}
          keyExtractor={version => version.templateId}
          renderItem={version => <TemplateCard version={version} />}
          header={
            isSearchable && (
              <SearchInput
                label={t('formList.search')}
                value={query}
                onChangeText={setQuery}
              />
            )
          }
          empty={<FormListEmpty query={query} />}
          onRefresh={startSync}
        />
      </CachedContent>
    </Screen>
  );
};

export default FormListScreen;
