import { ROUTES } from '../../navigation/routes';
import FormListScreen from './FormListScreen';

export default {
  [ROUTES.formList]: FormListScreen,
};
