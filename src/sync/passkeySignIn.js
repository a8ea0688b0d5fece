import { startPasskeySignIn, verifyPasskeySignIn } from '../api/auth';
import { beginSession } from './session';

/** Does nothing if the user dismisses the system's passkey dialog. */
export const signInWithPasskey = email => async (dispatch, _, services) => {
  const api = services.createApi();
  const { publicKey } = await startPasskeySignIn(api);
  const credential = await services.device.passkeys.getCredential(publicKey);
  if (!credential) {
    return;
  }

  const session = await verifyPasskeySignIn(api, { email, credential });
  await dispatch(beginSession(session));
};
