import { shallowEqual } from 'react-redux';
import { getLogo, previewLogo, updateOrganisation } from '../api/organisation';
import AppError from '../domain/AppError';
import { MAX_LOGO_BYTES } from '../domain/branding';
import { savePreferences } from '../store/preferencesSlice';
import { selectStoredBrand } from '../store/selectors/branding';
import { updateCache } from './caches';
import { captureErrorCode } from './expectedErrors';
import { createUserThunk } from './userScope';

const NO_LOGO = { logoUrl: null, logo: null };

const storeBrand = async (scope, organisation, { logoUrl, logo }) => {
  const { id, name, primaryColor, secondaryColor } = organisation;
  const brand = { id, name, primaryColor, secondaryColor, logoUrl, logo };

  if (!shallowEqual(brand, selectStoredBrand(scope.getState()))) {
    await scope.dispatch(savePreferences({ brand }));
  }
};

const updateStoredBrand = async (scope, organisation) => {
  const { id, logoUrl } = organisation;
  const storedBrand = selectStoredBrand(scope.getState());
  // The previous logo shows until its replacement has downloaded.
  const storedLogo = logoUrl && storedBrand?.id === id ? storedBrand : NO_LOGO;
  await storeBrand(scope, organisation, storedLogo);

  if (logoUrl && logoUrl !== storedLogo.logoUrl) {
    const logo = await getLogo(scope.api);
    await storeBrand(scope, organisation, { logoUrl, logo });
  }
};

/**
 * Keeps the brand and its logo with the phone's preferences, which load before the first
 * screen and survive sign-out. A failure does not fail the refresh; the next one repeats it.
 */
export const cacheBranding = (scope, { organisation }) =>
  captureErrorCode(updateStoredBrand(scope, organisation));

/** `changes` is an OrganisationUpdate. The app on this phone changes at once. */
export const saveBranding = createUserThunk(async (scope, changes) => {
  const organisation = await updateOrganisation(scope.api, changes);
  await cacheBranding(scope, { organisation });
  await updateCache(scope, 'session', session => ({
    ...session,
    organisation,
  }));
});

/** Resolves to the Logo that the server makes of a picked file, without saving it. */
export const prepareLogo = createUserThunk(async (scope, { uri, bytes }) => {
  if (bytes > MAX_LOGO_BYTES) {
    throw new AppError(
      'logo_too_large',
      `bytes=${bytes} exceeds MAX_LOGO_BYTES=${MAX_LOGO_BYTES}`,
    );
  }
  return previewLogo(scope.api, await scope.device.files.readArrayBuffer(uri));
});
