import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ProfileUpdate']} body
 * @returns {Promise<Schemas['UserRead']>}
 */
export const updateProfile = async (api, body) =>
  getBodyWith('id', await api.patch('/profile', body));

/**
 * @param {ArrayBuffer} content
 * @returns {Promise<Schemas['UserRead']>}
 */
export const uploadProfilePhoto = async (api, content) =>
  getBodyWith(
    'id',
    await api.put('/profile/photo', content, {
      headers: { 'Content-Type': 'application/octet-stream' },
    }),
  );

/** @returns {Promise<Schemas['UserRead']>} */
export const deleteProfilePhoto = async api =>
  getBodyWith('id', await api.delete('/profile/photo'));
