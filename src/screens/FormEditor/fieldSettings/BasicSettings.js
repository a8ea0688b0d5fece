import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import Icon from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import useSheet from '../../../components/sheets/useSheet';
import Text from '../../../components/Text';
import { changeFieldType } from '../../../domain/formEditor/fieldList';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../../domain/formEditor/limits';
import { FIELD_TYPES } from '../../../fields/registry';
import FieldTypeSheet from '../components/FieldTypeSheet';
import TextSetting from '../components/TextSetting';
import { getTypeName } from '../descriptions';
import { useEditor } from '../EditorContext';

const TypeRow = ({ field }) => {
  const { t } = useTranslation();
  const { publishedVersion, updateFields } = useEditor();
  const typeSheet = useSheet();
  const rowProps = {
    icon: FIELD_TYPES[field.type].icon,
    title: getTypeName(field.type),
  };
  const typeHint = t(`formEditor.typeHints.${field.type}`);

  if (field.type === 'section') {
    return <ListRow {...rowProps} subtitle={typeHint} />;
  }
  if (publishedVersion?.fields.some(({ id }) => id === field.id)) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('formEditor.field.typeLocked')}
        trailing={<Icon name="lock-outline" size={20} color="textMuted" />}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={typeHint}
        trailing={
          <Text variant="label" color="accent" maxFontSizeMultiplier={1.4}>
            {t('formEditor.field.change')}
          </Text>
        }
        onPress={typeSheet.open}
      />
      <FieldTypeSheet
        sheet={typeSheet}
        title={t('formEditor.field.changeType')}
        excludedGroup="layout"
        onSelect={type =>
          type !== field.type &&
          updateFields(fields => changeFieldType(fields, field.id, type))
        }
      />
    </>
  );
};

const BasicSettings = ({ field, isNew, onChange }) => {
  const { t } = useTranslation();
  const textOptions = { context: field.type };

  return (
    <DividedCard>
      <TypeRow field={field} />
      <Column gap="lg" padding="lg">
        <TextSetting
          label={t('formEditor.field.label')}
          placeholder={t('formEditor.field.labelPlaceholder', textOptions)}
          value={field.label}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoFocus={isNew}
          enterKeyHint="done"
          onChangeText={label => onChange({ label })}
        />
        <TextSetting
          label={t('formEditor.field.hint')}
          placeholder={t('formEditor.field.hintPlaceholder')}
          value={field.hint}
          maxLength={MAX_LONG_TEXT_LENGTH}
          enterKeyHint="done"
          onChangeText={hint => onChange({ hint })}
        />
      </Column>
    </DividedCard>
  );
};

export default BasicSettings;
