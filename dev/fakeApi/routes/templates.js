import { v4 as generateUuid } from 'uuid';
import {
  buildErrorResponse,
  buildPageResponse,
  buildResponse,
} from '../responses';

const findVersion = (data, templateId, version) =>
  data.templateVersions.find(
    item => item.templateId === templateId && item.version === version,
  );

/** A seeded summary has no content of its own, so it takes that of its latest version. */
const readWorkingCopy = (data, template) => {
  const { fields, consentNotice } =
    findVersion(data, template.id, template.version) ?? {};
  return { fields, consentNotice, ...template };
};

// The fake clock may not have advanced since the previous change.
const changeTemplate = (data, template, changes) => {
  const updatedAt = new Date(Date.parse(template.updatedAt) + 1).toISOString();
  Object.assign(template, changes, { updatedAt });
  return buildResponse(readWorkingCopy(data, template));
};

const withTemplate = handleRequest => request => {
  const template = request.data.templates.find(
    ({ id }) => id === request.pathParams[0],
  );
  if (!template) {
    return buildErrorResponse(404, 'not_found');
  }
  const { baseUpdatedAt = template.updatedAt, ...body } = request.body ?? {};
  return baseUpdatedAt === template.updatedAt
    ? handleRequest({ data: request.data, template, body })
    : buildErrorResponse(409, 'edit_conflict');
};

export default {
  'GET /templates': ({ data }) => buildPageResponse(data.templates),

  'POST /templates': ({ data, body }) => {
    const template = {
      id: generateUuid(),
      orgId: data.organisation.id,
      version: 0,
      status: 'draft',
      hasUnpublishedChanges: true,
      allowedGroupIds: [],
      consentNotice: '',
      retentionDays: null,
      updatedAt: new Date().toISOString(),
      ...body,
    };
    data.templates.push(template);
    return { status: 201, data: template };
  },

  'GET /templates/{template_id}': withTemplate(({ data, template }) =>
    buildResponse(readWorkingCopy(data, template)),
  ),

  'PUT /templates/{template_id}': withTemplate(({ data, template, body }) =>
    changeTemplate(data, template, { ...body, hasUnpublishedChanges: true }),
  ),

  'DELETE /templates/{template_id}': withTemplate(({ data, template }) => {
    data.templates = data.templates.filter(other => other !== template);
    return { status: 204, data: '' };
  }),

  'POST /templates/{template_id}/publish': withTemplate(
    ({ data, template }) => {
      const { name, fields, consentNotice } = readWorkingCopy(data, template);
      const version = template.version + 1;
      data.templateVersions.push({
        templateId: template.id,
        version,
        name,
        fields,
        consentNotice,
        publishedAt: new Date().toISOString(),
      });
      return changeTemplate(data, template, {
        version,
        status: 'published',
        hasUnpublishedChanges: false,
      });
    },
  ),

  'POST /templates/{template_id}/archive': withTemplate(({ data, template }) =>
    changeTemplate(data, template, { status: 'archived' }),
  ),

  'POST /templates/{template_id}/restore': withTemplate(({ data, template }) =>
    changeTemplate(data, template, {
      status: template.version > 0 ? 'published' : 'draft',
    }),
  ),

  'GET /templates/{template_id}/versions/{version}': ({
    data,
    pathParams: [templateId, version],
  }) => {
    const match = findVersion(data, templateId, Number(version));
    return match ? buildResponse(match) : buildErrorResponse(404, 'not_found');
  },
};
