import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.formList]: () => require('./FormListScreen').default,
};
