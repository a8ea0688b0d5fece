import auth from './auth';
import dashboards from './dashboards';
import media from './media';
import notifications from './notifications';
import organisation from './organisation';
import people from './people';
import places from './places';
import records from './records';
import reports from './reports';
import submissions from './submissions';
import tasks from './tasks';
import templates from './templates';

/** Handlers by the method and path of openapi.json. Each takes `{ data, user, token, body, query, pathParams }`. */
export default {
  ...auth,
  ...dashboards,
  ...media,
  ...notifications,
  ...organisation,
  ...people,
  ...places,
  ...records,
  ...reports,
  ...tasks,
  ...submissions,
  ...templates,
};
