import { useState } from 'react';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';

/** `signIn` runs `action`. An expired licence calls `onLicenceExpired`, and any other failure sets `errorMessage`. */
const useSignInAction = (action, onLicenceExpired) => {
  const [errorMessage, setErrorMessage] = useState(null);

  const handleError = error =>
    error.code === 'licence_expired'
      ? onLicenceExpired()
      : setErrorMessage(getErrorMessage(error.code));

  const [signIn, isSigningIn] = useAsyncAction(
    (...args) => {
      setErrorMessage(null);
      return action(...args);
    },
    { onError: handleError },
  );

  return { signIn, isSigningIn, errorMessage, setErrorMessage };
};

export default useSignInAction;
