import { ROUTES } from '../../navigation/routes';
import MySubmissionsScreen from './MySubmissionsScreen';

export default {
  [ROUTES.mySubmissions]: MySubmissionsScreen,
};
