import { useTranslation } from 'react-i18next';
import { isEmailAddress } from '../../domain/forms/fieldRules/text';
import { isOptionalPhoneNumber, MAX_NAME_LENGTH } from '../../domain/people';
import { sanitizeText } from '../../domain/text';
import FormTextInput from '../inputs/FormTextInput';

export const NameInput = props => {
  const { t } = useTranslation();

  return (
    <FormTextInput
      name="displayName"
      label={t('people.name')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      validate={text => sanitizeText(text) !== '' || t('people.nameRequired')}
      {...props}
    />
  );
};

export const EmailInput = props => {
  const { t } = useTranslation();

  return (
    <FormTextInput
      name="email"
      icon="email-outline"
      label={t('signIn.emailLabel')}
      placeholder={t('signIn.emailPlaceholder')}
      keyboardType="email-address"
      autoCapitalize="none"
      validate={text =>
        isEmailAddress(sanitizeText(text)) || t('answerErrors.invalid_email')
      }
      {...props}
    />
  );
};

export const PhoneInput = props => {
  const { t } = useTranslation();

  return (
    <FormTextInput
      name="phone"
      icon="phone-outline"
      label={t('people.phone')}
      keyboardType="phone-pad"
      validate={text =>
        isOptionalPhoneNumber(text) || t('answerErrors.invalid_phone')
      }
      {...props}
    />
  );
};
