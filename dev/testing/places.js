import { v4 as generateUuid } from 'uuid';

/** By default 22 m from the fake GPS's default fix. */
export const buildPlace = attributes => ({
  id: generateUuid(),
  name: 'Quayside Market',
  address: '14 Harbour Way',
  lat: 51.45036,
  lng: -2.59764,
  isArchived: false,
  ...attributes,
});
