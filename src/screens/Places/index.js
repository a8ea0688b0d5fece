import { ROUTES } from '../../navigation/routes';
import PlaceEditorScreen from './PlaceEditorScreen';
import PlaceImportScreen from './PlaceImportScreen';
import PlacesScreen from './PlacesScreen';

export default {
  [ROUTES.placeEditor]: PlaceEditorScreen,
  [ROUTES.placeImport]: PlaceImportScreen,
  [ROUTES.places]: PlacesScreen,
};
