import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.passkeys]: () => require('./PasskeysScreen').default,
};
