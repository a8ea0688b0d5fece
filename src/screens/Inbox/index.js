import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.inbox]: () => require('./InboxScreen').default,
};
