import { ROUTES } from '../../navigation/routes';
import AdminScreen from './AdminScreen';

export default {
  [ROUTES.admin]: AdminScreen,
};
