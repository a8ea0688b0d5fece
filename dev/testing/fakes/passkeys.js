import { v4 as generateUuid } from 'uuid';
import AppError from '../../../src/domain/AppError';

export const createFakePasskeys = () => {
  let credential = null;

  return {
    isSupported: jest.fn(() => true),
    getDeviceName: () => 'Pixel 9',

    createCredential: jest.fn(async () => {
      credential = { id: generateUuid() };
      return credential;
    }),

    getCredential: jest.fn(async () => {
      if (!credential) {
        throw new AppError('passkey_missing', 'the device has no credential');
      }
      return credential;
    }),
  };
};
