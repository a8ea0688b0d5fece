import { ROUTES } from '../../navigation/routes';
import DataCollectionScreen from './DataCollectionScreen';
import ProfileScreen from './ProfileScreen';

export default {
  [ROUTES.dataCollection]: DataCollectionScreen,
  [ROUTES.profile]: ProfileScreen,
};
