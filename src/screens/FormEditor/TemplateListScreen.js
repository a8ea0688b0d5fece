import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FloatingButton from '../../components/FloatingButton';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ActionListSheet from '../../components/sheets/ActionListSheet';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import CachedContent from '../../components/states/CachedContent';
import ErrorState from '../../components/states/ErrorState';
import useHasRight from '../../hooks/useHasRight';
import { ROUTES } from '../../navigation/routes';
import { selectTemplates } from '../../store/selectors/templates';
import { fetchTemplate } from '../../sync/templateEditing';
import NewTemplateSheet, {
  buildCopyContent,
} from './components/NewTemplateSheet';
import TemplateList from './components/TemplateList';
import useTemplateActions from './hooks/useTemplateActions';

const TemplateListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canBuildForms = useHasRight('buildForms');
  const templates = useSelector(selectTemplates);
  const actionSheet = useSheet();
  const copySheet = useSheet();
  const { listActions, confirmSheet } = useTemplateActions();

  const listRowActions = template => [
    {
      icon: 'content-copy',
      label: t('common.duplicate'),
      onPress: async () =>
        copySheet.open(
          buildCopyContent(await dispatch(fetchTemplate(template.id))),
        ),
    },
    ...listActions(template),
  ];

  if (!canBuildForms) {
    return (
      <Screen title={t('formEditor.list.title')}>
        <ErrorState errorCode="missing_right" />
      </Screen>
    );
  }
  return (
    <Screen title={t('formEditor.list.title')}>
      <OfflineBanner message={t('formEditor.list.offline')} />
      <CachedContent name="templates">
        <TemplateList templates={templates} onOpenActions={actionSheet.open} />
        {templates.length > 0 && (
          <FloatingButton
            label={t('formList.newForm')}
            onPress={() => navigation.navigate(ROUTES.templatePresets)}
          />
        )}
      </CachedContent>
      <ActionListSheet
        sheet={actionSheet}
        title={actionSheet.payload?.name}
        actions={actionSheet.isOpen ? listRowActions(actionSheet.payload) : []}
      />
      <NewTemplateSheet
        sheet={copySheet}
        onCreated={templateId =>
          navigation.navigate(ROUTES.formEditor, { templateId })
        }
      />
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default TemplateListScreen;
