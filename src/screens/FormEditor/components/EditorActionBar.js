import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import BottomBar from '../../../components/screen/BottomBar';
import useSheet from '../../../components/sheets/useSheet';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { useEditor } from '../EditorContext';
import useFieldActions from '../hooks/useFieldActions';
import FieldTypeSheet from './FieldTypeSheet';

const EditorActionBar = ({ saving, canAddField, onRestore }) => {
  const { t } = useTranslation();
  const { template, content, isDirty } = useEditor();
  const { addField } = useFieldActions();
  const typeSheet = useSheet();
  const [restoreArchivedTemplate, isRestoring] = useAsyncAction(onRestore);
  const hasFields = content.fields.length > 0;
  const isPublishable =
    hasFields && (isDirty || template.hasUnpublishedChanges);
  const isAddingPrimary = canAddField && !hasFields;
  const isArchived = template.status === 'archived';

  return (
    <>
      <BottomBar>
        {canAddField && (
          <Button
            variant={isAddingPrimary ? 'primary' : 'outline'}
            icon="plus"
            label={t('formEditor.addField')}
            onPress={typeSheet.open}
          />
        )}
        {isArchived && (
          <Button
            label={t('formEditor.actions.restore')}
            isBusy={isRestoring}
            onPress={restoreArchivedTemplate}
          />
        )}
        {!isArchived && !isAddingPrimary && (
          <Button
            label={t('formEditor.publish.action')}
            disabled={!isPublishable || saving.isSaving}
            isBusy={saving.isPublishing}
            onPress={saving.reviewDraft}
          />
        )}
      </BottomBar>
      <FieldTypeSheet
        sheet={typeSheet}
        title={t('formEditor.addField')}
        onSelect={type => addField(type, content.fields.at(-1)?.id)}
      />
    </>
  );
};

export default EditorActionBar;
