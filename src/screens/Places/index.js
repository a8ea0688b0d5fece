import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.placeEditor]: () => require('./PlaceEditorScreen').default,
  [ROUTES.placeImport]: () => require('./PlaceImportScreen').default,
  [ROUTES.places]: () => require('./PlacesScreen').default,
};
