import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const BINARY_HEADERS = { 'Content-Type': 'application/octet-stream' };

/**
 * @param {Schemas['MediaDeclaration'][]} items
 * @returns {Promise<Schemas['UploadProgressBatch']>}
 */
export const declareMedia = async (api, items) =>
  getBodyWith('items', await api.post('/media', { items }));

/**
 * `part` is an ArrayBuffer.
 *
 * @returns {Promise<Schemas['UploadProgress']>}
 */
export const uploadMediaPart = async (api, { id, offset, part }) =>
  getBodyWith(
    'receivedBytes',
    await api.put(`/media/${id}/content`, part, {
      params: { offset },
      headers: BINARY_HEADERS,
    }),
  );

export const uploadVideoPoster = (api, { id, image }) =>
  api.put(`/media/${id}/thumbnail`, image, { headers: BINARY_HEADERS });
