import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WidgetWithValues'][]>} */
export const listWidgetValues = async (api, { period }) =>
  getBodyWith(
    'items',
    await api.get('/dashboards/values', { params: { period } }),
  ).items;

/**
 * @param {{ definition: Schemas['WidgetDefinition'], period: string }} request
 * @returns {Promise<Schemas['WidgetValues']>}
 */
export const previewWidget = async (api, { definition, period }) =>
  getBodyWith(
    'points',
    await api.post('/dashboards/preview', definition, { params: { period } }),
  );

/** @param {Schemas['WidgetWrite']} widget */
export const createWidget = async (api, widget) =>
  getBodyWith('id', await api.post('/dashboards', widget));

export const updateWidget = async (api, { id, ...widget }) =>
  getBodyWith('id', await api.put(`/dashboards/${id}`, widget));

export const deleteWidget = async (api, id) => {
  await api.delete(`/dashboards/${id}`);
};

export const reorderWidgets = async (api, ids) => {
  await api.put('/dashboards/order', { ids });
};
