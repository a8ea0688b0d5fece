import { fetchIfChanged } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ etag: string, data: Schemas['Page_UserSummary_'] } | null>} */
export const fetchDirectory = (api, { etag }) =>
  fetchIfChanged(api, { url: '/directory', etag });
