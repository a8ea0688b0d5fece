import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.settings]: () => require('./SettingsScreen').default,
};
