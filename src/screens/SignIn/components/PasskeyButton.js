import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useDevice } from '../../../device/DeviceContext';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { signInWithPasskey } from '../../../sync/passkeySignIn';

const PasskeyButton = ({ email, onLicenceExpired }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { passkeys } = useDevice();
  const [errorMessage, setErrorMessage] = useState(null);

  const handleError = error =>
    error.code === 'licence_expired'
      ? onLicenceExpired()
      : setErrorMessage(getErrorMessage(error.code));

  const [signIn, isSigningIn] = useAsyncAction(
    () => {
      setErrorMessage(null);
      return dispatch(signInWithPasskey(email));
    },
    { onError: handleError },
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
