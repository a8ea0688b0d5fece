import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import LabelledInput from '../../../components/inputs/LabelledInput';
import TextInput from '../../../components/inputs/TextInput';
import { Column, Row } from '../../../components/Layout';
import { parseAnswer } from '../../../domain/forms/evaluation';
import { makeStyles } from '../../../theme';

const parseContact = text =>
  parseAnswer({ type: text.includes('@') ? 'email' : 'phone' }, text).value;

/** Reports the searched contact, and null as soon as the text differs from it. */
const ContactSearch = ({ onContactChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  const changeText = nextText => {
    setText(nextText);
    setIsInvalid(false);
    onContactChange(null);
  };

  const searchContact = () => {
    const contact = parseContact(text);
    Keyboard.dismiss();
    setIsInvalid(!contact);
    onContactChange(contact ?? null);
  };

  return (
    <LabelledInput
      label={t('privacy.contactLabel')}
      error={isInvalid && t('errors.invalid_contact')}
      padding="lg"
      style={styles.bar}
    >
      <Row gap="sm">
        <Column fill>
          <TextInput
            label={t('privacy.contactLabel')}
            value={text}
            hasError={isInvalid}
            onChangeText={changeText}
            onSubmitEditing={searchContact}
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </Column>
        <Button label={t('privacy.find')} onPress={searchContact} />
      </Row>
    </LabelledInput>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default ContactSearch;
