import { ROUTES } from '../../navigation/routes';
import BrandingScreen from './BrandingScreen';

export default {
  [ROUTES.branding]: BrandingScreen,
};
