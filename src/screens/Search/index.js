import { ROUTES } from '../../navigation/routes';
import SearchScreen from './SearchScreen';

export default { [ROUTES.search]: SearchScreen };
