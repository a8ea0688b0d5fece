import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ActionListSheet from '../../components/sheets/ActionListSheet';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import { TabBar } from '../../components/Tabs';
import { ROUTES } from '../../navigation/routes';
import ConflictSheet from './components/ConflictSheet';
import EditorActionBar from './components/EditorActionBar';
import FieldsTab from './components/FieldsTab';
import NewTemplateSheet, {
  buildCopyContent,
} from './components/NewTemplateSheet';
import PreviewTab from './components/PreviewTab';
import ProblemSheet from './components/ProblemSheet';
import PublishSheet from './components/PublishSheet';
import SettingsTab from './components/SettingsTab';
import UnsavedBar from './components/UnsavedBar';
import { useEditor } from './EditorContext';
import useTemplateActions from './hooks/useTemplateActions';
import useTemplateSaving from './hooks/useTemplateSaving';

const TAB_KEYS = ['fields', 'preview', 'settings'];

const describeStatus = (t, { template, isDirty }) => {
  const { status, version, hasUnpublishedChanges } = template;
  if (status === 'archived') {
    return t('formEditor.status.archived');
  }
  return isDirty || hasUnpublishedChanges
    ? t('formEditor.status.draft', { version: version + 1 })
    : t('formEditor.status.published', { version });
};

const FormEditorScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const saving = useTemplateSaving();
  const [tabKey, setTabKey] = useState('fields');
  const menuSheet = useSheet();
  const copySheet = useSheet();
  const { listActions, restoreArchivedTemplate, confirmSheet } =
    useTemplateActions({
      onStatusChanged: editor.setStatus,
      onDeleted: navigation.goBack,
    });

  const openCopySheet = () => copySheet.open(buildCopyContent(editor.content));

  const confirmDiscarding = workingCopy =>
    confirmSheet.open({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      onConfirm: () => editor.resetDraft(workingCopy),
    });

  const menuActions = [
    {
      icon: 'content-copy',
      label: t('common.duplicate'),
      onPress: openCopySheet,
    },
    editor.isDirty && {
      icon: 'undo-variant',
      label: t('formEditor.actions.discard'),
      onPress: () => confirmDiscarding(editor),
    },
    ...listActions(editor.template),
  ].filter(Boolean);

  return (
    <Screen
      title={editor.content.name.trim() || editor.template.name}
      subtitle={describeStatus(t, editor)}
      action={{
        icon: 'dots-horizontal',
        label: t('common.moreActions'),
        onPress: menuSheet.open,
      }}
    >
      <OfflineBanner message={t('formEditor.offline')} />
      <TabBar
        tabs={TAB_KEYS.map(key => ({
          key,
          label: t(`formEditor.tabs.${key}`),
        }))}
        activeKey={tabKey}
        onChange={setTabKey}
      />
      {tabKey === 'preview' ? (
        <PreviewTab onShowProblems={saving.problemSheet.open} />
      ) : (
        <>
          {editor.isDirty && <UnsavedBar saving={saving} />}
          {tabKey === 'fields' ? <FieldsTab /> : <SettingsTab />}
          <EditorActionBar
            saving={saving}
            canAddField={tabKey === 'fields'}
            onRestore={() => restoreArchivedTemplate(editor.template)}
          />
        </>
      )}

      <ActionListSheet
        sheet={menuSheet}
        title={editor.template.name}
        actions={menuActions}
      />
      <ProblemSheet sheet={saving.problemSheet} />
      <PublishSheet
        sheet={saving.publishSheet}
        onPublish={saving.publishDraft}
      />
      <ConflictSheet
        sheet={saving.conflictSheet}
        onOverwrite={saving.saveDraft}
        onCopy={openCopySheet}
        onDiscard={confirmDiscarding}
      />
      <NewTemplateSheet
        sheet={copySheet}
        onCreated={templateId =>
          navigation.getParent().replace(ROUTES.formEditor, { templateId })
        }
      />
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default FormEditorScreen;
