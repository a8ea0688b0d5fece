import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 300000;

/**
 * `content` is the file as an ArrayBuffer.
 * @returns {Promise<Schemas['ImportResult']>}
 */
export const importSpreadsheet = async (api, { url, content }) =>
  getBodyWith(
    'rowCount',
    await api.post(url, content, {
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: IMPORT_TIMEOUT_MS,
    }),
  );

/** @returns {Promise<Schemas['ImportResult']>} */
export const previewSpreadsheet = (api, { url, content }) =>
  importSpreadsheet(api, { url: `${url}/preview`, content });
