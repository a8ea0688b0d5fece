import { ROUTES } from '../../navigation/routes';
import FormFillScreen from './FormFillScreen';

export default {
  [ROUTES.formFill]: FormFillScreen,
};
