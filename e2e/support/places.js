import { requestApi } from './api';

const PLACES = [
  {
    name: 'Quayside Market',
    address: '14 Harbour Way',
    lat: 51.45036,
    lng: -2.59764,
  },
  {
    name: 'Mill Lane Express',
    address: '3 Mill Lane',
    lat: 51.45312,
    lng: -2.59421,
  },
  {
    name: 'Station Road',
    address: '88 Station Road',
    lat: 51.44968,
    lng: -2.58062,
  },
];

/** The first of the three places is 22 m from the simulated GPS. */
export const createPlaces = ({ admin: { token } }) =>
  Promise.all(
    PLACES.map(body => requestApi('POST', '/places', { token, body })),
  );

export const listPlaces = async ({ admin: { token } }) =>
  (await requestApi('GET', '/places', { token })).items;

/** Opens a form whose only field is the required location "site". */
export const openLocationForm = async ({ phone, tenant }) => {
  await createPlaces(tenant);
  await tenant.publishTemplate({
    fields: [
      { id: 'site', type: 'location', label: 'Where are you?', required: true },
    ],
  });
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  return home.startForm('Store visit');
};
