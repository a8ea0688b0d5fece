import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_GroupRead_']>} */
export const listGroups = async api =>
  getBodyWith('items', await api.get('/groups'));
