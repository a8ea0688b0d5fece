import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import OfflineBanner from '../../../components/screen/OfflineBanner';
import Screen from '../../../components/screen/Screen';
import CachedContent from '../../../components/states/CachedContent';
import EmptyState from '../../../components/states/EmptyState';
import usePublishedTemplates from '../../../hooks/usePublishedTemplates';

/** Renders `children(templates)` once a template has been published. */
const EditorScreen = ({ title, subtitle, children }) => {
  const { t } = useTranslation();
  const templates = usePublishedTemplates();

  return (
    <Screen title={title} subtitle={subtitle}>
      <OfflineBanner message={t('reports.offline')} />
      <CachedContent name="templates">
        {templates.length > 0 ? (
          children(templates)
        ) : (
          <ScrollView>
            <EmptyState
              icon="clipboard-text-outline"
              title={t('reports.request.noFormsTitle')}
              message={t('reports.request.noFormsMessage')}
            />
          </ScrollView>
        )}
      </CachedContent>
    </Screen>
  );
};

export default EditorScreen;
