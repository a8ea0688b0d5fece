import AppError from '../../src/domain/AppError';

const resolveCredential = async request => {
  try {
    return (await request).toJSON();
  } catch (error) {
    // Browsers report a cancellation and a missing passkey alike.
    if (error.name === 'NotAllowedError') {
      return null;
    }
    throw new AppError(
      error.name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed',
      error.message,
    );
  }
};

export default {
  isSupported: () =>
    Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),

  getDeviceName: () => 'Browser preview',

  createCredential: options =>
    resolveCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),

  getCredential: options =>
    resolveCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
