import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.formFill]: () => require('./FormFillScreen').default,
};
