import admin from '../screens/Admin';
import apiKeys from '../screens/ApiKeys';
import branding from '../screens/Branding';
import calendar from '../screens/Calendar';
import dashboards from '../screens/Dashboards';
import formEditor from '../screens/FormEditor';
import formFill from '../screens/FormFill';
import formList from '../screens/FormList';
import inbox from '../screens/Inbox';
import mySubmissions from '../screens/MySubmissions';
import passkeys from '../screens/Passkeys';
import people from '../screens/People';
import places from '../screens/Places';
import privacy from '../screens/Privacy';
import profile from '../screens/Profile';
import records from '../screens/Records';
import reports from '../screens/Reports';
import search from '../screens/Search';
import settings from '../screens/Settings';
import submissionDetail from '../screens/SubmissionDetail';
import tasks from '../screens/Tasks';

/** Each route's `getComponent`, which evaluates the screen and its libraries on first use. */
export const STACK_SCREENS = {
  ...admin,
  ...apiKeys,
  ...branding,
  ...calendar,
  ...dashboards,
  ...formEditor,
  ...formFill,
  ...formList,
  ...inbox,
  ...mySubmissions,
  ...passkeys,
  ...people,
  ...places,
  ...privacy,
  ...profile,
  ...records,
  ...reports,
  ...search,
  ...settings,
  ...submissionDetail,
  ...tasks,
};
