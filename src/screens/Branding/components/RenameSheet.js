import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import LabelledInput from '../../../components/inputs/LabelledInput';
import TextInput from '../../../components/inputs/TextInput';
import Sheet from '../../../components/sheets/Sheet';
import { MAX_MENU_LABEL_LENGTH } from '../../../domain/branding';
import { sanitizeText } from '../../../domain/text';

/** Reports each keystroke, so closing the sheet in any way keeps the text. */
const RenameSheet = ({ sheet, onChange }) => {
  const { t } = useTranslation();
  const { key, label } = sheet.payload;
  const defaultLabel = t(`menu.${key}`);

  return (
    <Sheet
      sheet={sheet}
      title={t('branding.menu.renameTitle', { name: defaultLabel })}
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      <LabelledInput
        label={t('branding.menu.name')}
        hint={t('branding.menu.nameHint', { name: defaultLabel })}
      >
        <TextInput
          autoFocus
          label={t('branding.menu.name')}
          placeholder={defaultLabel}
          defaultValue={label}
          onChangeText={text => onChange(key, { label: sanitizeText(text) })}
          onSubmitEditing={sheet.close}
          maxLength={MAX_MENU_LABEL_LENGTH}
          enterKeyHint="done"
        />
      </LabelledInput>
    </Sheet>
  );
};

export default RenameSheet;
