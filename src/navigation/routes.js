export const ROUTES = {
  drawer: 'Drawer',
  formFill: 'FormFill',
  formList: 'FormList',
  home: 'Home',
  mySubmissions: 'MySubmissions',
  settings: 'Settings',
  submissionDetail: 'SubmissionDetail',
  submissionHistory: 'SubmissionHistory',
};

/** The route that each item of the organisation's menu opens. */
export const MENU_ROUTES = {
  forms: ROUTES.formList,
};
