import { deleteSession, startSignIn, verifySignIn } from '../api/auth';
import { openDeviceStorage, openUserStorage } from '../storage/repositories';
import { userDataCleared, userDataLoaded } from '../store/lifecycleActions';
import { preferencesUpdated, savePreferences } from '../store/preferencesSlice';
import {
  selectSessionStatus,
  sessionStatusChanged,
} from '../store/sessionSlice';
import { captureErrorCode } from './expectedErrors';
import { markLicenceExpired } from './licence';
import { readUserData, removeCachedUserData } from './userData';
import { createUserScope } from './userScope';

/** The credentials go last, because they tell the next start whose sign-out a kill interrupted. */
const removeSessionData = async (device, storage) => {
  await captureErrorCode(removeCachedUserData(storage));
  await device.keychain.removeCredentials();
};

/** `errorCode` tells the sign-in screen why the session ended, if the user did not end it. */
const endSession = errorCode => async (dispatch, getState, services) => {
  if (selectSessionStatus(getState()) === 'signedOut') {
    return;
  }
  dispatch(sessionStatusChanged({ status: 'signedOut', errorCode }));

  await services.sessionMutex.runExclusive(async () => {
    const scope = services.userScope;
    await scope.close();
    await removeSessionData(services.device, scope.storage);
    dispatch(userDataCleared());
  });
};

const handleApiError = (scope, error) => {
  if (error.kind === 'unauthorized') {
    scope.dispatch(endSession(error.code));
  } else if (error.kind === 'licenceExpired') {
    captureErrorCode(markLicenceExpired(scope));
  }
};

const activateUser =
  ({ userId, token, storage, userData }) =>
  (dispatch, getState, services) => {
    services.userScope = createUserScope({
      userId,
      token,
      storage,
      services,
      store: { dispatch, getState },
      onApiError: handleApiError,
    });
    dispatch(userDataLoaded(userData));
  };

const readStoredUser = async device => {
  const credentials = await device.keychain.readCredentials();
  if (!credentials) {
    return null;
  }
  const storage = await openUserStorage(device, credentials.userId);
  const userData = await readUserData(storage);
  if (userData.caches.session) {
    return { ...credentials, storage, userData };
  }

  // Either a sign-out was interrupted, or the iOS keychain outlived a reinstallation.
  await removeSessionData(device, storage);
  return null;
};

/** Starts from storage alone, without a request. Does nothing once it has succeeded. */
export const restoreSession = () => (dispatch, getState, services) =>
  services.sessionMutex.runExclusive(async () => {
    if (
      !['starting', 'startFailed'].includes(selectSessionStatus(getState()))
    ) {
      return;
    }

    try {
      services.deviceStorage = await openDeviceStorage(services.device);
      dispatch(
        preferencesUpdated(
          (await services.deviceStorage.preferences.readAll()).values,
        ),
      );

      const storedUser = await readStoredUser(services.device);
      dispatch(
        storedUser
          ? activateUser(storedUser)
          : sessionStatusChanged({ status: 'signedOut' }),
      );
    } catch (error) {
      const errorCode =
        error.code === 'storage_too_new' ? error.code : 'storage_read_failed';
      dispatch(sessionStatusChanged({ status: 'startFailed', errorCode }));
    }
  });

/** @param {import('../api/schema').components['schemas']['SessionCreated']} session */
export const beginSession =
  ({ token, user, organisation }) =>
  (dispatch, _, services) =>
    services.sessionMutex.runExclusive(async () => {
      const credentials = { userId: user.id, token };
      const storage = await openUserStorage(services.device, user.id);
      await storage.caches.writeMany({
        session: { etag: null, data: { user, organisation } },
      });
      await dispatch(savePreferences({ lastEmail: user.email }));
      const userData = await readUserData(storage);
      await services.device.keychain.saveCredentials(credentials);

      dispatch(activateUser({ ...credentials, storage, userData }));
    });

export const requestSignInCode = email => (_dispatch, _getState, services) =>
  startSignIn(services.createApi(), { email });

export const signInWithCode = body => async (dispatch, _, services) =>
  dispatch(beginSession(await verifySignIn(services.createApi(), body)));

/** Works offline too. The server then keeps the unused token until it expires. */
export const signOut = () => (dispatch, _, services) => {
  captureErrorCode(
    deleteSession(services.createApi({ token: services.userScope.token })),
  );
  return dispatch(endSession(null));
};
