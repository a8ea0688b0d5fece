import { useState } from 'react';
import { Platform } from 'react-native';
import {
  findNumberSettingError,
  parseNumberSetting,
} from '../../../domain/formEditor/numberSettings';
import { getAnswerErrorMessage } from '../../../fields/answerErrorMessages';

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The error and the TextInput props of a numeric setting. The text stays as it was typed. */
const useNumberInput = ({ rule, value, onChange }) => {
  const [text, setText] = useState(String(value ?? ''));
  const errorCode = findNumberSettingError(rule, value);

  return {
    error:
      errorCode &&
      getAnswerErrorMessage(
        errorCode === 'required' ? 'invalid_number' : errorCode,
        rule,
      ),
    inputProps: {
      value: text,
      hasError: Boolean(errorCode),
      keyboardType: rule.min >= 0 ? 'decimal-pad' : SIGNED_KEYBOARD_TYPE,
      enterKeyHint: 'done',
      onChangeText: nextText => {
        setText(nextText);
        onChange(parseNumberSetting(rule, nextText));
      },
    },
  };
};

export default useNumberInput;
