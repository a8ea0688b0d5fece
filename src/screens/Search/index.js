import { ROUTES } from '../../navigation/routes';

export default { [ROUTES.search]: () => require('./SearchScreen').default };
