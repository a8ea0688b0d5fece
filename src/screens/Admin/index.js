import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.admin]: () => require('./AdminScreen').default,
};
