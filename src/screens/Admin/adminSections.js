import { hasRight } from '../../domain/rights';
import { ROUTES } from '../../navigation/routes';

const ADMIN_SECTIONS = [
  {
    key: 'app',
    links: [
      {
        key: 'templates',
        icon: 'clipboard-edit-outline',
        right: 'buildForms',
        route: ROUTES.templateList,
      },
      {
        key: 'branding',
        icon: 'palette-outline',
        right: 'manageBranding',
        route: ROUTES.branding,
      },
      {
        key: 'places',
        icon: 'map-marker-outline',
        right: 'planTasks',
        route: ROUTES.places,
      },
    ],
  },
  {
    key: 'team',
    links: [
      {
        key: 'users',
        icon: 'account-multiple-outline',
        right: 'manageGroups',
        route: ROUTES.users,
      },
      {
        key: 'groups',
        icon: 'shield-account-outline',
        right: 'manageGroups',
        route: ROUTES.groups,
      },
    ],
  },
  {
    key: 'data',
    links: [
      {
        key: 'apiKeys',
        icon: 'key-outline',
        right: 'manageApi',
        route: ROUTES.apiKeys,
      },
      {
        key: 'privacy',
        icon: 'shield-lock-outline',
        right: 'erasePersonalData',
        route: ROUTES.privacy,
      },
    ],
  },
];

/** The hub's sections, with only the links that `user` has the right for. */
export const getPermittedSections = user =>
  ADMIN_SECTIONS.map(section => ({
    ...section,
    links: section.links.filter(link => hasRight(user, link.right)),
  })).filter(section => section.links.length > 0);
