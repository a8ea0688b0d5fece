import { ROUTES } from '../../navigation/routes';
import PasskeysScreen from './PasskeysScreen';

export default {
  [ROUTES.passkeys]: PasskeysScreen,
};
