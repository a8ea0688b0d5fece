import { fetchPlaces } from '../../api/places';

export const PLACE_RESOURCES = [{ name: 'places', fetchEntry: fetchPlaces }];
