const ADMIN_RIGHTS = [
  'buildForms',
  'manageBranding',
  'manageGroups',
  'manageApi',
  'erasePersonalData',
];

export const RIGHTS_BY_CATEGORY = {
  fieldWork: ['fillForms', 'editOwnSynced', 'deleteOwnSynced'],
  management: [
    'viewAll',
    'viewPersonalData',
    'planTasks',
    'viewDashboards',
    'runReports',
  ],
  administration: ADMIN_RIGHTS,
};

export const RIGHTS = Object.values(RIGHTS_BY_CATEGORY).flat();

// A menu item needs any one of its rights. An item without an entry needs none.
const MENU_RIGHTS = {
  forms: ['fillForms'],
  dashboards: ['viewDashboards'],
  reports: ['runReports'],
  admin: ADMIN_RIGHTS,
};

export const hasRight = (user, right) => user.rights.includes(right);

export const combineGroupRights = groups =>
  RIGHTS.filter(right => groups.some(group => group.rights.includes(right)));

export const getPermittedMenuItems = (menu, user) =>
  menu
    .filter(item => !item.isHidden)
    .filter(
      item =>
        MENU_RIGHTS[item.key]?.some(right => hasRight(user, right)) ?? true,
    )
    .sort((first, second) => first.order - second.order);

export const canFillTemplate = (user, template) =>
  template.status === 'published' &&
  hasRight(user, 'fillForms') &&
  (template.allowedGroupIds.length === 0 ||
    template.allowedGroupIds.some(id => user.groupIds.includes(id)));

const canChangeSubmission = (user, submission, right) =>
  submission.authorId === user.id &&
  !submission.deletedAt &&
  hasRight(user, right);

export const canEditSubmission = (user, submission) =>
  hasRight(user, 'fillForms') &&
  !submission.erasedAt &&
  canChangeSubmission(user, submission, 'editOwnSynced');

export const canDeleteSubmission = (user, submission) =>
  canChangeSubmission(user, submission, 'deleteOwnSynced');
