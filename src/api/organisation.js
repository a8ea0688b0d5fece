import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A logo is sent in one request, and 15 MB can exceed the default timeout on mobile data.
const LOGO_UPLOAD_TIMEOUT_MS = 180000;

/**
 * @param {Schemas['OrganisationUpdate']} body
 * @returns {Promise<Schemas['OrganisationRead']>}
 */
export const updateOrganisation = async (api, body) =>
  getBodyWith('menu', await api.patch('/organisation', body));

/** @returns {Promise<Schemas['BrandingOptions']>} */
export const getBrandingOptions = async api =>
  getBodyWith('timeZones', await api.get('/organisation/branding-options'));

/** @returns {Promise<Schemas['Logo']>} */
export const getLogo = async api =>
  getBodyWith('pngBase64', await api.get('/organisation/logo'));

/**
 * @param {ArrayBuffer} content
 * @returns {Promise<Schemas['Logo']>}
 */
export const previewLogo = async (api, content) =>
  getBodyWith(
    'pngBase64',
    await api.post('/organisation/logo/preview', content, {
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: LOGO_UPLOAD_TIMEOUT_MS,
    }),
  );
