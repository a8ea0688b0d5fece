import { selectPreferences } from '../preferencesSlice';
import { selectOrganisation } from '../sessionSlice';

export const selectStoredBrand = state => selectPreferences(state).brand;

/** The signed-in user's organisation, else the last one on this phone, else null. */
export const selectBrand = state =>
  selectOrganisation(state) ?? selectStoredBrand(state);

/** The downloaded logo of the organisation `orgId`, or null. */
export const selectLogo = (state, orgId) => {
  const storedBrand = selectStoredBrand(state);
  return storedBrand && storedBrand.id === orgId ? storedBrand.logo : null;
};
