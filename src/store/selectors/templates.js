import { createSelector } from '@reduxjs/toolkit';
import { canFillTemplate } from '../../domain/rights';
import { selectCachedItems } from '../cachesSlice';
import { selectUser } from '../sessionSlice';
import {
  getLatestVersionReference,
  getVersionKey,
} from '../templateVersionsSlice';

export const selectTemplates = state => selectCachedItems(state, 'templates');

/** The latest published version of each template that the user may fill in. */
export const selectFillableVersions = createSelector(
  [selectTemplates, selectUser, state => state.templateVersions],
  (templates, user, versions) =>
    templates
      .filter(template => canFillTemplate(user, template))
      .map(
        template =>
          versions[getVersionKey(getLatestVersionReference(template))],
      )
      .filter(Boolean)
      .sort((first, second) => first.name.localeCompare(second.name)),
);
