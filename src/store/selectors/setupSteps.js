import { createSelector } from '@reduxjs/toolkit';
import { listSetupSteps } from '../../domain/setupSteps';
import { DEFAULT_BRAND } from '../../theme/tokens';
import { selectCacheEntry } from '../cachesSlice';
import { selectOrganisation, selectUser } from '../sessionSlice';
import { selectDirectory } from './directory';
import { selectTemplates } from './templates';

const selectIsBranded = state => {
  const { logoUrl, primaryColor } = selectOrganisation(state);
  return logoUrl !== null || primaryColor !== DEFAULT_BRAND.primaryColor;
};

// Before the first download, every organisation would count as empty.
const selectIsDownloaded = state =>
  ['templates', 'directory'].every(name => selectCacheEntry(state, name));

export const selectSetupSteps = createSelector(
  [
    selectIsDownloaded,
    selectUser,
    selectIsBranded,
    selectTemplates,
    selectDirectory,
  ],
  (isDownloaded, user, isBranded, templates, directory) =>
    isDownloaded
      ? listSetupSteps({ user, isBranded, templates, directory })
      : [],
);
