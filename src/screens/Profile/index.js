import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.dataCollection]: () => require('./DataCollectionScreen').default,
  [ROUTES.profile]: () => require('./ProfileScreen').default,
};
