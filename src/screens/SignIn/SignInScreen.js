import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import { selectPreferences } from '../../store/preferencesSlice';
import CodeStep from './components/CodeStep';
import EmailStep from './components/EmailStep';
import LicenceMessage from './components/LicenceMessage';
import SignInLayout from './components/SignInLayout';

const SignInScreen = () => {
  const { t } = useTranslation();
  const { lastEmail } = useSelector(selectPreferences);
  const [email, setEmail] = useState(lastEmail);
  const [step, setStep] = useState('email');
  const showEmailStep = () => setStep('email');

  const showCodeStep = sentTo => {
    setEmail(sentTo);
    setStep('code');
  };

  return (
    <SignInLayout>
      {step === 'email' && (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
      {step === 'code' && (
        <CodeStep
          email={email}
          onChangeEmail={showEmailStep}
          onLicenceExpired={() => setStep('licence')}
        />
      )}
      {step === 'licence' && (
        <>
          <LicenceMessage />
          <Button
            variant="outline"
            label={t('signIn.useAnotherEmail')}
            onPress={showEmailStep}
          />
        </>
      )}
    </SignInLayout>
  );
};

export default SignInScreen;
