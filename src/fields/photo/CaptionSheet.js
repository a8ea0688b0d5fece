import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TextInput from '../../components/inputs/TextInput';
import Sheet from '../../components/sheets/Sheet';
import { MAX_ITEM_TEXT_LENGTH, parseItemText } from '../common/itemText';

const CaptionInput = ({ initialCaption = '', onChange, onDone }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialCaption);

  const changeText = nextText => {
    setText(nextText);
    onChange(parseItemText(nextText));
  };

  return (
    <TextInput
      autoFocus
      multiline
      submitBehavior="blurAndSubmit"
      label={t('capture.photo.caption')}
      placeholder={t('capture.photo.captionPlaceholder')}
      value={text}
      maxLength={MAX_ITEM_TEXT_LENGTH}
      enterKeyHint="done"
      onChangeText={changeText}
      onSubmitEditing={onDone}
    />
  );
};

/** Open it with a media item. Each keystroke goes to the draft, so closing the sheet loses nothing. */
const CaptionSheet = ({ sheet, onChange }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      sheet={sheet}
      title={t('capture.photo.caption')}
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      <CaptionInput
        initialCaption={sheet.payload?.caption}
        onChange={caption => onChange(sheet.payload, caption)}
        onDone={sheet.close}
      />
    </Sheet>
  );
};

export default CaptionSheet;
