import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import LabelledInput from '../../../components/inputs/LabelledInput';
import TextInput from '../../../components/inputs/TextInput';
import { MAX_ORGANISATION_NAME_LENGTH } from '../../../domain/branding';
import { sanitizeText } from '../../../domain/text';

const NameField = () => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    name: 'name',
    rules: {
      validate: name => sanitizeText(name) !== '' || t('branding.nameRequired'),
    },
  });

  return (
    <LabelledInput label={t('branding.name')} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        label={t('branding.name')}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        maxLength={MAX_ORGANISATION_NAME_LENGTH}
        autoCapitalize="words"
        textContentType="organizationName"
        enterKeyHint="done"
      />
    </LabelledInput>
  );
};

export default NameField;
