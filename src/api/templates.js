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
