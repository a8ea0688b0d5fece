import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';
import AppError from '../../domain/AppError';

// The library accepts iOS 15, where passkeys are only a developer preview.
const MIN_IOS_VERSION = 16;

const ERROR_CODES = {
  CredentialAlreadyExists: 'passkey_exists',
  NoCreateOption: 'passkey_unavailable',
  NoCredentials: 'passkey_missing',
  NotSupported: 'passkey_unavailable',
};

/** Resolves to the credential in WebAuthn's JSON form, or to null if the user cancelled. */
const resolveCredential = async request => {
  try {
    const credential = await request;
    // The library declares `type` and `rawId` optional, and WebAuthn requires them.
    return { ...credential, type: 'public-key', rawId: credential.id };
  } catch ({ error, message }) {
    if (error === 'UserCancelled') {
      return null;
    }
    throw new AppError(
      ERROR_CODES[error] ?? 'passkey_failed',
      `passkey request failed with error=${error}: ${message}`,
    );
  }
};

export default {
  isSupported: () =>
    Passkey.isSupported() &&
    (Platform.OS !== 'ios' ||
      parseInt(Platform.Version, 10) >= MIN_IOS_VERSION),

  getDeviceName: () => {
    if (Platform.OS === 'android') {
      return Platform.constants.Model;
    }
    return Platform.isPad ? 'iPad' : 'iPhone';
  },

  createCredential: options =>
    resolveCredential(Passkey.createPlatformKey(options)),

  getCredential: options => resolveCredential(Passkey.get(options)),
};
