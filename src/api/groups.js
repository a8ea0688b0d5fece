import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_GroupRead_']>} */
export const listGroups = async api =>
  getBodyWith('items', await api.get('/groups'));

/** @returns {Promise<Schemas['GroupDetail']>} */
export const getGroup = async (api, id) =>
  getBodyWith('id', await api.get(`/groups/${id}`));

/** @param {Schemas['GroupCreate']} body */
export const createGroup = async (api, body) =>
  getBodyWith('id', await api.post('/groups', body));

/** @param {{ id: string } & Schemas['GroupUpdate']} changes */
export const updateGroup = async (api, { id, ...body }) =>
  getBodyWith('id', await api.patch(`/groups/${id}`, body));

export const deleteGroup = async (api, id) => {
  await api.delete(`/groups/${id}`);
};
