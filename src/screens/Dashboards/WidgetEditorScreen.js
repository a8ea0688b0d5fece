import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import CachedContent from '../../components/states/CachedContent';
import EmptyState from '../../components/states/EmptyState';
import Skeleton from '../../components/states/Skeleton';
import usePublishedTemplates from '../../hooks/usePublishedTemplates';
import WidgetForm from './components/editor/WidgetForm';

const EditorContent = ({ widget }) => {
  const { t } = useTranslation();
  const templates = usePublishedTemplates();

  if (widget && !templates.some(({ id }) => id === widget.templateId)) {
    return <Skeleton />;
  }
  if (templates.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="clipboard-text-outline"
          title={t('dashboards.editor.noFormsTitle')}
          message={t('dashboards.editor.noFormsMessage')}
        />
      </ScrollView>
    );
  }
  return <WidgetForm widget={widget} templates={templates} />;
};

/** Edits `route.params.widget`, or adds a widget without it. */
const WidgetEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const widget = route.params?.widget;

  return (
    <Screen
      title={t(
        widget ? 'dashboards.actions.edit' : 'dashboards.editor.newTitle',
      )}
    >
      <OfflineBanner message={t('dashboards.editor.offline')} />
      <CachedContent name="templates">
        <EditorContent widget={widget} />
      </CachedContent>
    </Screen>
  );
};

export default WidgetEditorScreen;
