import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../../components/Toast';
import {
  createField,
  createOption,
} from '../../../domain/formEditor/fieldDefaults';
import {
  copyFields,
  insertItems,
  insertFieldsAfter,
  removeFields,
} from '../../../domain/formEditor/fieldList';
import {
  MAX_FIELDS,
  MAX_SHORT_TEXT_LENGTH,
} from '../../../domain/formEditor/limits';
import { formatCopyName, getFieldLabel } from '../descriptions';
import { EDITOR_ROUTES, useEditor } from '../EditorContext';

/** Changes to the list of fields. Each also navigates to its result. */
const useFieldActions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content, updateFields } = useEditor();

  const insertAndOpen = (previousId, newFields) => {
    if (content.fields.length + newFields.length > MAX_FIELDS) {
      showErrorToast('template_too_many_fields');
      return;
    }
    updateFields(fields => insertFieldsAfter(fields, previousId, newFields));
    navigation.navigate(EDITOR_ROUTES.field, {
      fieldId: newFields[0].id,
      isNew: true,
    });
  };

  const addField = (type, previousId) => {
    const field = createField(type);
    insertAndOpen(previousId, [
      field.options
        ? { ...field, options: [createOption(), createOption()] }
        : field,
    ]);
  };

  const duplicateFields = originals => {
    const [first, ...others] = copyFields(originals);
    const label = formatCopyName(getFieldLabel(first), MAX_SHORT_TEXT_LENGTH);
    insertAndOpen(originals.at(-1).id, [{ ...first, label }, ...others]);
  };

  const deleteFields = deletedFields => {
    const index = content.fields.indexOf(deletedFields[0]);
    // Discarding the draft may already have brought the fields back.
    const restoreFields = () =>
      updateFields(fields =>
        insertItems(removeFields(fields, deletedFields), index, deletedFields),
      );

    navigation.popTo(EDITOR_ROUTES.form);
    updateFields(fields => removeFields(fields, deletedFields));
    showToast(
      t('formEditor.field.deleted', { name: getFieldLabel(deletedFields[0]) }),
      {
        action: { label: t('common.undo'), onPress: restoreFields },
      },
    );
  };

  return { addField, duplicateFields, deleteFields };
};

export default useFieldActions;
