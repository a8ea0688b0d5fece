import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import LabelledInput from '../../../components/inputs/LabelledInput';
import TextInput from '../../../components/inputs/TextInput';
import Sheet from '../../../components/sheets/Sheet';
import { MAX_COLUMN_LABEL_LENGTH } from '../../../domain/reports';
import { sanitizeText } from '../../../domain/text';

/** Calls `onChange` on each keystroke, so closing the sheet in any way keeps the text. */
const ColumnRenameSheet = ({ sheet, onChange }) => {
  const { t } = useTranslation();
  const { key, label, customLabel } = sheet.payload;

  return (
    <Sheet
      sheet={sheet}
      title={t('reports.layouts.rename', { name: label })}
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      <LabelledInput
        label={t('reports.layouts.heading')}
        hint={t('reports.layouts.headingHint', { name: label })}
      >
        <TextInput
          autoFocus
          label={t('reports.layouts.heading')}
          placeholder={label}
          defaultValue={customLabel}
          onChangeText={text =>
            onChange(key, { customLabel: sanitizeText(text), isSelected: true })
          }
          onSubmitEditing={sheet.close}
          maxLength={MAX_COLUMN_LABEL_LENGTH}
          enterKeyHint="done"
        />
      </LabelledInput>
    </Sheet>
  );
};

export default ColumnRenameSheet;
