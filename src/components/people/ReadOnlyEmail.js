import { useTranslation } from 'react-i18next';
import LabelledInput from '../inputs/LabelledInput';
import Text from '../Text';

const ReadOnlyEmail = ({ email, hint }) => {
  const { t } = useTranslation();

  return (
    <LabelledInput gap="xs" label={t('signIn.emailLabel')} hint={hint}>
      <Text selectable variant="input">
        {email}
      </Text>
    </LabelledInput>
  );
};

export default ReadOnlyEmail;
