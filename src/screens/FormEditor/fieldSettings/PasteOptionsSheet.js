import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Sheet from '../../../components/sheets/Sheet';
import {
  findOptionLimitError,
  parsePastedOptions,
} from '../../../domain/formEditor/pastedOptions';
import useAsyncAction from '../../../hooks/useAsyncAction';
import TextSetting from '../components/TextSetting';
import { getProblemMessage } from '../descriptions';

const styles = StyleSheet.create({ input: { height: 168 } });

const OpenSheet = ({ sheet, field, isScored, onChange }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const existingOptions = field.options.filter(option => option.label.trim());
  const pastedOptions = parsePastedOptions(text, { existingOptions, isScored });
  const options = [...existingOptions, ...pastedOptions];
  const errorCode = findOptionLimitError(options);

  const [addOptions] = useAsyncAction(async () => {
    await sheet.close();
    onChange({ options });
  });

  return (
    <Sheet
      sheet={sheet}
      title={t('formEditor.options.paste')}
      isDraggable={false}
      footer={
        <Button
          label={t('formEditor.options.addPasted', {
            count: pastedOptions.length,
          })}
          disabled={pastedOptions.length === 0 || errorCode !== null}
          onPress={addOptions}
        />
      }
    >
      <TextSetting
        multiline
        label={t('formEditor.options.pasteLabel')}
        hint={
          isScored
            ? t('formEditor.options.pasteScoresHint')
            : t('formEditor.options.pasteHint')
        }
        error={errorCode && getProblemMessage(errorCode)}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
    </Sheet>
  );
};

const PasteOptionsSheet = props =>
  props.sheet.isOpen && <OpenSheet {...props} />;

export default PasteOptionsSheet;
