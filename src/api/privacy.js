import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_PersonMatchRead_']>} */
export const findPersonSubmissions = async (api, contact) =>
  getBodyWith('items', await api.post('/privacy/search', { contact }));

/** @returns {Promise<Schemas['PrivacyLogEntryRead']>} */
export const erasePerson = async (api, contact) =>
  getBodyWith('id', await api.post('/privacy/erasures', { contact }));

/** @returns {Promise<Schemas['PrivacyLogEntryRead']>} */
export const createPersonExport = async (api, contact) =>
  getBodyWith('id', await api.post('/privacy/exports', { contact }));

export const getPersonExportUrl = exportId =>
  `/privacy/exports/${exportId}/file`;

/** @returns {Promise<Schemas['Page_PrivacyLogEntryRead_']>} */
export const listPrivacyLog = async (api, cursor) =>
  getBodyWith('items', await api.get('/privacy/log', { params: { cursor } }));
