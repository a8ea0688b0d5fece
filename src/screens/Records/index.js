import { ROUTES } from '../../navigation/routes';

export default { [ROUTES.records]: () => require('./RecordsScreen').default };
