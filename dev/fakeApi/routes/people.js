import { buildPageResponse } from '../responses';

export default {
  'GET /directory': ({ data }) => buildPageResponse(data.users),

  'GET /groups': ({ data }) => buildPageResponse(data.groups),
};
