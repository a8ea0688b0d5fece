import { throwNetworkError } from '../../dev/fakeApi';
import { updateOrganisation } from '../../dev/fakeApi/routes/organisation';
import TestPhone from '../../dev/testing/TestPhone';
import { selectBrand, selectLogo } from '../store/selectors/branding';
import { signOut } from './session';
import { refreshNow } from './synchronize';

const BRAND = {
  name: 'Summit Lifts',
  primaryColor: '#0F6B57',
  logoBase64: 'Zmlyc3Q=',
};

const changeBrand = (phone, changes) => {
  updateOrganisation(phone.api.data, changes);
  return phone.dispatch(refreshNow());
};

const createBrandedPhone = async () => {
  const phone = await TestPhone.createSignedIn();
  await changeBrand(phone, BRAND);
  return phone;
};

const getVisibleBrand = phone => {
  const { id, name, primaryColor } = phone.selectState(selectBrand);
  const logoBase64 = phone.selectState(selectLogo, id)?.pngBase64 ?? null;
  return { name, primaryColor, logoBase64 };
};

test('keeps the brand and logo after an offline restart', async () => {
  const phone = await createBrandedPhone();

  await phone.setOnline(false);
  await phone.restartApp();

  expect(getVisibleBrand(phone)).toEqual(BRAND);
});

test('keeps the brand and logo after sign-out and a restart', async () => {
  const phone = await createBrandedPhone();

  await phone.dispatch(signOut());
  await phone.restartApp();

  expect(getVisibleBrand(phone)).toEqual(BRAND);
});

test('downloads an unchanged logo once', async () => {
  const phone = await createBrandedPhone();

  await changeBrand(phone, { name: 'Summit' });

  expect(phone.api.countRequests('GET /organisation/logo')).toBe(1);
});

test('drops a logo that the admin removed', async () => {
  const phone = await createBrandedPhone();

  await changeBrand(phone, { logoBase64: null });

  expect(getVisibleBrand(phone).logoBase64).toBeNull();
});

describe('when the logo download fails', () => {
  let phone;
  let restoreDownloads;

  beforeEach(async () => {
    phone = await createBrandedPhone();
    restoreDownloads = phone.api.interceptRequests(
      'GET /organisation/logo',
      throwNetworkError,
    );
  });

  test('completes the refresh and keeps the previous logo', async () => {
    const errorCode = await changeBrand(phone, {
      name: 'Summit',
      logoBase64: 'bmV4dA==',
    });

    expect(errorCode).toBeNull();
    expect(getVisibleBrand(phone)).toEqual({ ...BRAND, name: 'Summit' });
  });

  test('downloads the logo at the next refresh', async () => {
    await changeBrand(phone, { logoBase64: 'bmV4dA==' });

    restoreDownloads();
    await phone.dispatch(refreshNow());

    expect(getVisibleBrand(phone).logoBase64).toBe('bmV4dA==');
  });

  test('does not show the previous logo to a user of another organisation', async () => {
    await phone.dispatch(signOut());
    updateOrganisation(phone.api.data, { id: 'other', logoBase64: 'bmV4dA==' });

    await phone.signIn(phone.addUser());

    expect(getVisibleBrand(phone).logoBase64).toBeNull();
  });
});
