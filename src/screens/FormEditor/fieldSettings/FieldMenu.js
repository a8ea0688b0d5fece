import { useTranslation } from 'react-i18next';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import OptionSheet from '../../../components/sheets/OptionSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import {
  getFieldBlock,
  moveFieldsAfter,
  removeFields,
} from '../../../domain/formEditor/fieldList';
import { buildLayout } from '../../../domain/forms/layout';
import FieldTypeSheet from '../components/FieldTypeSheet';
import { getFieldLabel, getSectionLabel } from '../descriptions';
import { useEditor } from '../EditorContext';
import useFieldActions from '../hooks/useFieldActions';

// Each position's `id` is that of the field which would precede the moved ones.
const listFieldPositions = (t, otherFields) => [
  { id: null, label: t('formEditor.move.start') },
  ...otherFields.map(field => ({
    id: field.id,
    label: t('formEditor.move.after', {
      name: getFieldLabel(field),
      context: field.type,
    }),
  })),
];

const listSectionPositions = (t, otherFields) => {
  const positions = buildLayout(otherFields).sections.map(
    ({ header, fields }) => ({
      id: (fields.at(-1) ?? header).id,
      label: t('formEditor.move.after', {
        name: getSectionLabel(header),
      }),
    }),
  );
  // At the start, the moved section would absorb the fields that have no section.
  return otherFields[0]?.type === 'section'
    ? [{ id: null, label: t('formEditor.move.start') }, ...positions]
    : positions;
};

const FieldMenu = ({ sheet, field }) => {
  const { t } = useTranslation();
  const { content, updateFields } = useEditor();
  const { addField, duplicateFields, deleteFields } = useFieldActions();
  const typeSheet = useSheet();
  const moveSheet = useSheet();
  const block = getFieldBlock(content.fields, field.id);
  const otherFields = removeFields(content.fields, block);
  const listPositions =
    field.type === 'section' ? listSectionPositions : listFieldPositions;
  const blockHint =
    block.length > 1 &&
    t('formEditor.field.withFields', { count: block.length - 1 });

  const moveBlock = previousId => {
    updateFields(fields => moveFieldsAfter(fields, previousId, block));
    showToast(t('formEditor.move.done'));
  };

  const actions = [
    {
      icon: 'plus',
      label: t('formEditor.field.addBelow', { context: field.type }),
      onPress: typeSheet.open,
    },
    {
      icon: 'content-copy',
      label: t('common.duplicate'),
      hint: blockHint,
      onPress: () => duplicateFields(block),
    },
    otherFields.length > 0 && {
      icon: 'swap-vertical',
      label: t('formEditor.move.action'),
      hint: blockHint,
      onPress: moveSheet.open,
    },
    block.length > 1 && {
      icon: 'format-clear',
      label: t('formEditor.field.deleteHeading'),
      hint: t('formEditor.field.deleteHeadingHint'),
      isDestructive: true,
      onPress: () => deleteFields([field]),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      hint: blockHint,
      isDestructive: true,
      onPress: () => deleteFields(block),
    },
  ].filter(Boolean);

  return (
    <>
      <ActionListSheet
        sheet={sheet}
        title={getFieldLabel(field)}
        actions={actions}
      />
      <FieldTypeSheet
        sheet={typeSheet}
        title={t('formEditor.addField')}
        onSelect={type => addField(type, block.at(-1).id)}
      />
      <OptionSheet
        sheet={moveSheet}
        title={t('formEditor.move.title')}
        options={moveSheet.isOpen ? listPositions(t, otherFields) : []}
        selectedIds={[
          content.fields[content.fields.indexOf(field) - 1]?.id ?? null,
        ]}
        onSelect={moveBlock}
      />
    </>
  );
};

export default FieldMenu;
