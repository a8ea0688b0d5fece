import { getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const saveResource = async (api, url, { id, ...body }) =>
  getBodyWith(
    'id',
    await (id ? api.put(`${url}/${id}`, body) : api.post(url, body)),
  );

/** @returns {Promise<Schemas['Page_ReportRead_']>} */
export const listReportPage = async (api, cursor) =>
  getBodyWith('items', await api.get('/reports', { params: { cursor } }));

/** @returns {Promise<Schemas['ReportRead']>} */
export const getReport = async (api, id) =>
  getBodyWith('id', await api.get(`/reports/${id}`));

/**
 * @param {Schemas['ReportCreate']} body
 * @returns {Promise<Schemas['ReportRead']>}
 */
export const createReport = (api, body) => saveResource(api, '/reports', body);

/** @returns {Promise<Schemas['ReportRead']>} */
export const retryReport = async (api, id) =>
  getBodyWith('id', await api.post(`/reports/${id}/retry`));

export const deleteReport = async (api, id) => {
  await api.delete(`/reports/${id}`);
};

/** @returns {Promise<Schemas['Page_ReportColumnRead_']>} */
export const listReportColumns = async (api, templateId) =>
  getBodyWith('items', await api.get(`/templates/${templateId}/columns`));

/** @returns {Promise<Schemas['Page_ReportLayoutRead_']>} */
export const listReportLayouts = async api =>
  getBodyWith('items', await api.get('/report-layouts'));

/** @param {Schemas['ReportLayoutCreate'] & { id?: string }} layout */
export const saveReportLayout = (api, layout) =>
  saveResource(api, '/report-layouts', layout);

export const deleteReportLayout = async (api, id) => {
  await api.delete(`/report-layouts/${id}`);
};

/** @returns {Promise<Schemas['Page_ReportScheduleRead_']>} */
export const listReportSchedules = async api =>
  getBodyWith('items', await api.get('/report-schedules'));

/** @param {Schemas['ReportScheduleWrite'] & { id?: string }} schedule */
export const saveReportSchedule = (api, schedule) =>
  saveResource(api, '/report-schedules', schedule);

export const deleteReportSchedule = async (api, id) => {
  await api.delete(`/report-schedules/${id}`);
};
