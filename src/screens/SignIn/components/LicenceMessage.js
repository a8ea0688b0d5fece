import { useTranslation } from 'react-i18next';
import IconBadge from '../../../components/IconBadge';
import StepHeading from './StepHeading';

const LicenceMessage = () => {
  const { t } = useTranslation();

  return (
    <>
      <IconBadge icon="lock-clock" tone="warning" size={56} />
      <StepHeading title={t('errors.licence_expired')}>
        {t('signIn.licenceHint')}
      </StepHeading>
    </>
  );
};

export default LicenceMessage;
