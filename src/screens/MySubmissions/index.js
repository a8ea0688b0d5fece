import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.mySubmissions]: () => require('./MySubmissionsScreen').default,
};
