import {
  buildErrorResponse,
  buildPageResponse,
  buildResponse,
} from '../responses';

export default {
  'GET /templates': ({ data }) => buildPageResponse(data.templates),

  'GET /templates/{template_id}/versions/{version}': ({
    data,
    pathParams: [templateId, version],
  }) => {
    const match = data.templateVersions.find(
      item =>
        item.templateId === templateId && item.version === Number(version),
    );
    return match ? buildResponse(match) : buildErrorResponse(404, 'not_found');
  },
};
