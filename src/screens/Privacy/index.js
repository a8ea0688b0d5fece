import { ROUTES } from '../../navigation/routes';
import PrivacyLogScreen from './PrivacyLogScreen';
import PrivacyScreen from './PrivacyScreen';

export default {
  [ROUTES.privacy]: PrivacyScreen,
  [ROUTES.privacyLog]: PrivacyLogScreen,
};
