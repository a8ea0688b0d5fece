import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import { useDevice } from '../../../device/DeviceContext';
import useAsyncAction from '../../../hooks/useAsyncAction';
import {
  useCreatePasskeyMutation,
  useStartPasskeyRegistrationMutation,
} from '../../../store/endpoints/passkeys';

/** Returns `[registerPasskey, isRegistering]`. */
const usePasskeyRegistration = () => {
  const { t } = useTranslation();
  const { passkeys } = useDevice();
  const [startRegistration] = useStartPasskeyRegistrationMutation();
  const [createPasskey] = useCreatePasskeyMutation();

  return useAsyncAction(async () => {
    const { publicKey } = await startRegistration().unwrap();
    const credential = await passkeys.createCredential(publicKey);
    if (!credential) {
      return;
    }

    await createPasskey({
      label: passkeys.getDeviceName(),
      credential,
    }).unwrap();
    showToast(t('passkeys.added'));
  });
};

export default usePasskeyRegistration;
