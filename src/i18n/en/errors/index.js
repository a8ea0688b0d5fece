import branding from './branding.json';
import capture from './capture.json';
import core from './core.json';
import dashboards from './dashboards.json';
import formEditor from './formEditor.json';
import media from './media.json';
import people from './people.json';
import places from './places.json';
import privacy from './privacy.json';
import reports from './reports.json';
import tasks from './tasks.json';

/** Texts by error code. */
export default {
  ...branding,
  ...capture,
  ...core,
  ...dashboards,
  ...formEditor,
  ...media,
  ...people,
  ...places,
  ...privacy,
  ...reports,
  ...tasks,
};
