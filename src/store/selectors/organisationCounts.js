import { createSelector } from '@reduxjs/toolkit';
import { hasRight } from '../../domain/rights';
import { selectCacheEntry } from '../cachesSlice';
import { selectUser } from '../sessionSlice';
import { selectDirectory } from './directory';
import { selectPlaces } from './places';
import { selectTemplates } from './templates';

// Without buildForms, the phone may hold only the templates of the user's own groups.
const selectHasAllItems = state =>
  hasRight(selectUser(state), 'buildForms') &&
  ['templates', 'directory', 'places'].every(name =>
    selectCacheEntry(state, name),
  );

/** Counts published templates, active users and current places. Null unless the phone has them all. */
export const selectOrganisationCounts = createSelector(
  [selectHasAllItems, selectTemplates, selectDirectory, selectPlaces],
  (hasAllItems, templates, directory, places) =>
    hasAllItems
      ? {
          templates: templates.filter(({ status }) => status === 'published')
            .length,
          users: directory.filter(user => user.active).length,
          places: places.length,
        }
      : null,
);
