import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import OfflineBanner from '../../../components/screen/OfflineBanner';
import Screen from '../../../components/screen/Screen';
import CachedContent from '../../../components/states/CachedContent';
import EmptyState from '../../../components/states/EmptyState';
import { selectTemplates } from '../../../store/selectors/templates';
import { refreshNow } from '../../../sync/synchronize';

/** Renders `children(templates)` with the templates that have been published, archived ones last. */
const EditorScreen = ({ title, children }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const publishedTemplates = useSelector(selectTemplates).filter(
    ({ version }) => version > 0,
  );
  const templates = [
    ...publishedTemplates.filter(({ status }) => status !== 'archived'),
    ...publishedTemplates.filter(({ status }) => status === 'archived'),
  ];

  // A template may have been published since the last refresh.
  useEffect(() => {
    dispatch(refreshNow());
  }, [dispatch]);

  return (
    <Screen title={title}>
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
