import { buildPlace } from '../../../dev/testing/places';
import TestPhone from '../../../dev/testing/TestPhone';
import { selectPlaces } from '../../store/selectors/places';
import { refreshNow } from '../synchronize';

const createPhoneWithPlaces = async places => {
  const phone = await TestPhone.createSignedIn();
  phone.api.data.places = places;
  await phone.dispatch(refreshNow());
  return phone;
};

test('keeps every page of places for an offline start', async () => {
  const phone = await createPhoneWithPlaces(
    Array.from({ length: 5001 }, () => buildPlace()),
  );

  await phone.setOnline(false);
  await phone.restartApp();

  expect(phone.selectState(selectPlaces)).toHaveLength(5001);
});

test('requests only the revision while no place has changed', async () => {
  const phone = await createPhoneWithPlaces([buildPlace()]);
  const requestCount = phone.api.countRequests('GET /places');

  await phone.dispatch(refreshNow());

  expect(phone.api.countRequests('GET /places')).toBe(requestCount + 1);
});
