import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ApiKeyRead_']>} */
export const listApiKeys = async api =>
  getBodyWith('items', await api.get('/api-keys'));

/**
 * @param {Schemas['ApiKeyCreate']} body
 * @returns {Promise<Schemas['ApiKeyCreated']>}
 */
export const createApiKey = async (api, body) =>
  getBodyWith('key', await api.post('/api-keys', body));

export const revokeApiKey = async (api, id) => {
  await api.delete(`/api-keys/${id}`);
};
