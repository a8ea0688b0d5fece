import auth from './auth';
import submissions from './submissions';
import templates from './templates';

/** Handlers by the method and path of openapi.json. Each takes `{ data, user, token, body, query, pathParams }`. */
export default {
  ...auth,
  ...submissions,
  ...templates,
};
