import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PAGE_SIZE = 100;

/**
 * @param {Schemas['RowQuery']} query
 * @returns {Promise<Schemas['Page_SubmissionRead_']>}
 */
export const listViewRows = async (api, query) =>
  getBodyWith(
    'items',
    await api.post('/data-views/rows', { limit: PAGE_SIZE, ...query }),
  );

/**
 * @param {Schemas['ViewFilters']} filters
 * @returns {Promise<number>}
 */
export const countViewRows = async (api, filters) =>
  getBodyWith('count', await api.post('/data-views/count', filters)).count;

/**
 * @param {Schemas['DayCountQuery']} query
 * @returns {Promise<Schemas['DayCount'][]>}
 */
export const listDayCounts = async (api, query) =>
  getBodyWith('items', await api.post('/data-views/days', query)).items;

/**
 * @param {Schemas['ClusterQuery']} query
 * @returns {Promise<Schemas['Cluster'][]>}
 */
export const listMapClusters = async (api, query) =>
  getBodyWith('items', await api.post('/data-views/clusters', query)).items;

/** @returns {Promise<Schemas['TemplateVersionRead'][]>} */
export const listViewVersions = async (api, templateId) =>
  getBodyWith(
    'items',
    await api.get('/data-views/versions', { params: { templateId } }),
  ).items;
