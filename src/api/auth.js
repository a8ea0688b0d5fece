import { fetchIfChanged, getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SignInStart']} body
 * @returns {Promise<Schemas['SignInStarted']>}
 */
export const startSignIn = async (api, body) =>
  getBodyWith('expiresInSeconds', await api.post('/auth/start', body));

/**
 * @param {Schemas['SignInVerify']} body
 * @returns {Promise<Schemas['SessionCreated']>}
 */
export const verifySignIn = async (api, body) =>
  getBodyWith('token', await api.post('/auth/verify', body));

/** @returns {Promise<{ etag: string, data: Schemas['SessionRead'] } | null>} */
export const fetchSession = (api, { etag }) =>
  fetchIfChanged(api, {
    url: '/auth/session',
    etag,
    requiredAttribute: 'organisation',
  });

export const deleteSession = api => api.delete('/auth/session');

/** @returns {Promise<Schemas['PasskeyOptions']>} */
export const startPasskeySignIn = async api =>
  getBodyWith('publicKey', await api.post('/auth/passkey/start'));

/**
 * @param {Schemas['PasskeySignIn']} body
 * @returns {Promise<Schemas['SessionCreated']>}
 */
export const verifyPasskeySignIn = async (api, body) =>
  getBodyWith('token', await api.post('/auth/passkey/verify', body));
