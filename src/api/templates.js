import { fetchIfChanged, getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ etag: string, data: Schemas['Page_TemplateSummary_'] } | null>} */
export const fetchTemplates = (api, { etag }) =>
  fetchIfChanged(api, { url: '/templates', etag });

/** @returns {Promise<Schemas['TemplateVersionRead']>} */
export const getTemplateVersion = async (
  api,
  { templateId, templateVersion },
) =>
  getBodyWith(
    'fields',
    await api.get(`/templates/${templateId}/versions/${templateVersion}`),
  );

/** @returns {Promise<Schemas['TemplateRead']>} */
export const getTemplate = async (api, templateId) =>
  getBodyWith('fields', await api.get(`/templates/${templateId}`));

/** @returns {Promise<{ template: Schemas['TemplateRead'], publishedVersion: Schemas['TemplateVersionRead'] | null }>} */
export const getWorkingCopy = async (api, templateId) => {
  const template = await getTemplate(api, templateId);
  const publishedVersion =
    template.version > 0
      ? await getTemplateVersion(api, {
          templateId,
          templateVersion: template.version,
        })
      : null;
  return { template, publishedVersion };
};

/** @param {Schemas['TemplateCreate']} body */
export const createTemplate = async (api, body) =>
  getBodyWith('fields', await api.post('/templates', body));

/** @param {Schemas['TemplateUpdate'] & { templateId: string }} update */
export const updateTemplate = async (api, { templateId, ...body }) =>
  getBodyWith('fields', await api.put(`/templates/${templateId}`, body));

export const publishTemplate = async (api, { templateId, baseUpdatedAt }) =>
  getBodyWith(
    'fields',
    await api.post(`/templates/${templateId}/publish`, { baseUpdatedAt }),
  );

export const archiveTemplate = async (api, templateId) =>
  getBodyWith('fields', await api.post(`/templates/${templateId}/archive`));

export const restoreTemplate = async (api, templateId) =>
  getBodyWith('fields', await api.post(`/templates/${templateId}/restore`));

export const deleteTemplate = async (api, templateId) => {
  await api.delete(`/templates/${templateId}`);
};
