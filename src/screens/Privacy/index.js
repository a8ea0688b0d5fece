import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.privacy]: () => require('./PrivacyScreen').default,
  [ROUTES.privacyLog]: () => require('./PrivacyLogScreen').default,
};
