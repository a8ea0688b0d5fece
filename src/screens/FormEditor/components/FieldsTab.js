import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import List from '../../../components/screen/List';
import SortableList, {
  MAX_SORTABLE_ITEMS,
} from '../../../components/SortableList';
import EmptyState from '../../../components/states/EmptyState';
import { getFieldBlock } from '../../../domain/formEditor/fieldList';
import {
  describeCondition,
  describeField,
  getFieldLabel,
} from '../descriptions';
import { EDITOR_ROUTES, useEditor } from '../EditorContext';
import useScrollToAddedField from '../hooks/useScrollToAddedField';
import FieldRow from './FieldRow';
import ReorderStrip from './ReorderStrip';

const FieldsTab = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content, fieldsById, problems, updateFields } = useEditor();
  const { fields } = content;
  const listRef = useScrollToAddedField(fields);
  const openField = useCallback(
    fieldId => navigation.navigate(EDITOR_ROUTES.field, { fieldId }),
    [navigation],
  );

  const renderField = (field, _index, dragHandle) => (
    <FieldRow
      field={field}
      description={describeField(field, fieldsById)}
      childCount={
        field.type === 'section' && fieldsById.has(field.id)
          ? getFieldBlock(fields, field.id).length - 1
          : 0
      }
      conditionText={
        field.visibilityCondition &&
        describeCondition(field.visibilityCondition, fieldsById)
      }
      problemCode={problems[field.id]}
      dragHandle={dragHandle}
      onOpen={openField}
    />
  );

  if (fields.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="form-select"
          title={t('formEditor.noFields')}
          message={t('formEditor.noFieldsHint')}
        />
      </ScrollView>
    );
  }
  if (fields.length > MAX_SORTABLE_ITEMS) {
    return (
      <>
        <ReorderStrip fields={fields} />
        <List ref={listRef} items={fields} renderItem={renderField} />
      </>
    );
  }
  return (
    <SortableList
      ref={listRef}
      items={fields}
      renderItem={renderField}
      getItemLabel={getFieldLabel}
      onReorder={reorderedFields => updateFields(() => reorderedFields)}
    />
  );
};

export default FieldsTab;
