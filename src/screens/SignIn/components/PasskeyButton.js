import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useDevice } from '../../../device/DeviceContext';
import { signInWithPasskey } from '../../../sync/passkeySignIn';
import useSignInAction from '../hooks/useSignInAction';

const PasskeyButton = ({ email, onLicenceExpired }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { passkeys } = useDevice();
  const { signIn, isSigningIn, errorMessage } = useSignInAction(
    () => dispatch(signInWithPasskey(email)),
    onLicenceExpired,
  );

  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      <Button
        variant="outline"
        icon="key-outline"
        label={t('signIn.usePasskey')}
        isBusy={isSigningIn}
        onPress={signIn}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </>
  );
};

export default PasskeyButton;
