import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.groupEditor]: () => require('./GroupEditorScreen').default,
  [ROUTES.groups]: () => require('./GroupsScreen').default,
  [ROUTES.userEditor]: () => require('./UserEditorScreen').default,
  [ROUTES.userImport]: () => require('./UserImportScreen').default,
  [ROUTES.users]: () => require('./UsersScreen').default,
};
