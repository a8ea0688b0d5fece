import admin from './admin.json';
import answerErrors from './answerErrors.json';
import apiKeys from './apiKeys.json';
import branding from './branding.json';
import calendar from './calendar.json';
import capture from './capture.json';
import common from './common.json';
import dashboards from './dashboards.json';
import errors from './errors';
import fields from './fields.json';
import formEditor from './formEditor.json';
import formFill from './formFill.json';
import formList from './formList.json';
import home from './home.json';
import imports from './imports.json';
import location from './location.json';
import media from './media.json';
import menu from './menu.json';
import mySubmissions from './mySubmissions.json';
import notifications from './notifications.json';
import passkeys from './passkeys.json';
import people from './people.json';
import places from './places.json';
import privacy from './privacy.json';
import profile from './profile.json';
import records from './records.json';
import reports from './reports.json';
import search from './search.json';
import settings from './settings.json';
import signIn from './signIn.json';
import submission from './submission.json';
import sync from './sync.json';
import tasks from './tasks.json';
import templatePresets from './templatePresets.json';

export default {
  admin,
  answerErrors,
  apiKeys,
  branding,
  calendar,
  capture,
  common,
  dashboards,
  errors,
  fields,
  formEditor,
  formFill,
  formList,
  home,
  imports,
  location,
  media,
  menu,
  mySubmissions,
  notifications,
  passkeys,
  people,
  places,
  privacy,
  profile,
  records,
  reports,
  search,
  settings,
  signIn,
  submission,
  sync,
  tasks,
  templatePresets,
};
