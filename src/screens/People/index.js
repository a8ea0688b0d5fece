import { ROUTES } from '../../navigation/routes';
import GroupEditorScreen from './GroupEditorScreen';
import GroupsScreen from './GroupsScreen';
import UserEditorScreen from './UserEditorScreen';
import UserImportScreen from './UserImportScreen';
import UsersScreen from './UsersScreen';

export default {
  [ROUTES.groupEditor]: GroupEditorScreen,
  [ROUTES.groups]: GroupsScreen,
  [ROUTES.userEditor]: UserEditorScreen,
  [ROUTES.userImport]: UserImportScreen,
  [ROUTES.users]: UsersScreen,
};
