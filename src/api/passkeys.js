import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_PasskeyRead_']>} */
export const listPasskeys = async api =>
  getBodyWith('items', await api.get('/passkeys'));

/** @returns {Promise<Schemas['PasskeyOptions']>} */
export const startPasskeyRegistration = async api =>
  getBodyWith('publicKey', await api.post('/passkeys/start'));

/** @param {Schemas['PasskeyCreate']} body */
export const createPasskey = async (api, body) =>
  getBodyWith('id', await api.post('/passkeys', body));

export const deletePasskey = async (api, id) => {
  await api.delete(`/passkeys/${id}`);
};
