import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const MAX_QUERY_LENGTH = 200;

/** @returns {Promise<Schemas['Page_SearchHit_']>} */
export const searchSubmissions = async (api, { q, cursor }) =>
  getBodyWith('items', await api.get('/search', { params: { q, cursor } }));
