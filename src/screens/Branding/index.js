import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.branding]: () => require('./BrandingScreen').default,
};
