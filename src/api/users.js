import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_UserListItem_']>} */
export const listUsers = async (api, params) =>
  getBodyWith('items', await api.get('/users', { params }));

/** @returns {Promise<Schemas['UserDetail']>} */
export const getUser = async (api, id) =>
  getBodyWith('id', await api.get(`/users/${id}`));

/** @param {Schemas['UserCreate']} body */
export const inviteUser = async (api, body) =>
  getBodyWith('id', await api.post('/users', body));

/** @param {{ id: string } & Schemas['UserUpdate']} changes */
export const updateUser = async (api, { id, ...body }) =>
  getBodyWith('id', await api.patch(`/users/${id}`, body));

export const resendInvitation = async (api, id) => {
  await api.post(`/users/${id}/invitation`);
};

export const deleteUserSessions = async (api, id) => {
  await api.delete(`/users/${id}/sessions`);
};
