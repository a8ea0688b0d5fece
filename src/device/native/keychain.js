import * as Keychain from 'react-native-keychain';

const OPTIONS = { service: 'com.waypost.field.session' };

export default {
  /** Resolves to `{ userId, token }` or null. */
  readCredentials: async () => {
    const entry = await Keychain.getGenericPassword(OPTIONS);
    return entry ? { userId: entry.username, token: entry.password } : null;
  },

  saveCredentials: ({ userId, token }) =>
    Keychain.setGenericPassword(userId, token, {
      ...OPTIONS,
      // A background fetch reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),

  removeCredentials: () => Keychain.resetGenericPassword(OPTIONS),
};
