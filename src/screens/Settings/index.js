import { ROUTES } from '../../navigation/routes';
import SettingsScreen from './SettingsScreen';

export default {
  [ROUTES.settings]: SettingsScreen,
};
