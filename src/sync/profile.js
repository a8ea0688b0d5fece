import {
  deleteProfilePhoto,
  updateProfile,
  uploadProfilePhoto,
} from '../api/profile';
import { updateCache } from './caches';
import { createUserThunk } from './userScope';

/** For a request that resolves to the signed-in user, who then replaces the cached one. */
const createProfileThunk = sendRequest =>
  createUserThunk(async (scope, body) => {
    const user = await sendRequest(scope.api, body);
    await updateCache(scope, 'session', session => ({ ...session, user }));
  });

export const saveProfile = createProfileThunk(updateProfile);
export const saveProfilePhoto = createProfileThunk(uploadProfilePhoto);
export const removeProfilePhoto = createProfileThunk(deleteProfilePhoto);
