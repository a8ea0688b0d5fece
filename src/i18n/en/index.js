import answerErrors from './answerErrors.json';
import common from './common.json';
import errors from './errors.json';
import fields from './fields.json';
import formFill from './formFill.json';
import formList from './formList.json';
import home from './home.json';
import menu from './menu.json';
import mySubmissions from './mySubmissions.json';
import settings from './settings.json';
import signIn from './signIn.json';
import submission from './submission.json';
import sync from './sync.json';

export default {
  answerErrors,
  common,
  errors,
  fields,
  formFill,
  formList,
  home,
  menu,
  mySubmissions,
  settings,
  signIn,
  submission,
  sync,
};
