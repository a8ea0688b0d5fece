import { ROUTES } from '../../navigation/routes';
import RecordsScreen from './RecordsScreen';

export default { [ROUTES.records]: RecordsScreen };
