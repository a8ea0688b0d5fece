import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import InputBox from '../../../components/inputs/InputBox';
import { Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { normalizeDigits } from '../../../domain/forms/numbers';

export const CODE_LENGTH = 6;

const styles = StyleSheet.create({
  digit: { minHeight: 60 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});

/** Digits that do not fit after `previousCode` replace it, so a new code can be typed or pasted over a wrong one. */
const parseCode = (text, previousCode) => {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isOverflow =
    digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const start = isOverflow ? previousCode.length : 0;
  return digits.slice(start, start + CODE_LENGTH);
};

/** One invisible input over six boxes, so that paste and one-time-code autofill work. */
const CodeInput = ({ value, hasError, onChange }) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputBox
            key={index}
            fill
            justify="center"
            isFocused={isFocused && index === value.length}
            hasError={hasError}
            style={styles.digit}
          >
            <Text variant="pageTitle" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </InputBox>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={value}
        onChangeText={text => onChange(parseCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
};

export default CodeInput;
