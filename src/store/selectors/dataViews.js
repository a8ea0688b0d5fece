import { createSelector } from '@reduxjs/toolkit';
import { summarizeRecord } from '../../domain/dataViews/localSubmissions';
import { selectRecords } from '../queueSlice';
import { selectUser } from '../sessionSlice';
import { getVersionKey } from '../templateVersionsSlice';
import {
  selectCachedSubmissions,
  selectSyncedSubmissions,
} from './submissions';
import { selectTemplates } from './templates';

const SUBMISSION_OPERATIONS = ['saveSubmission', 'deleteSubmission'];

const selectVersionsByKey = state => state.templateVersions;

/** The queued and failed writes of submissions. */
export const selectUnsentRecords = createSelector([selectRecords], records =>
  records.filter(
    ({ operation, status }) =>
      status !== 'draft' && SUBMISSION_OPERATIONS.includes(operation),
  ),
);

/** The user's unsent and cached submissions, with the attributes that the server derives. */
export const selectLocalSubmissions = createSelector(
  [
    selectUnsentRecords,
    selectSyncedSubmissions,
    selectVersionsByKey,
    selectUser,
  ],
  (records, submissions, versionsByKey, user) => [
    ...records.map(record =>
      summarizeRecord(record, versionsByKey[getVersionKey(record)], user),
    ),
    ...submissions,
  ],
);

/** Newest first. */
export const selectCachedVersions = createSelector(
  [selectVersionsByKey, (_, templateId) => templateId],
  (versionsByKey, templateId) =>
    Object.values(versionsByKey)
      .filter(version => version.templateId === templateId)
      .sort((first, second) => second.version - first.version),
);

/** The templates that can have submissions, including those that the user may no longer fill in. */
export const selectViewableTemplates = createSelector(
  [selectTemplates, selectCachedSubmissions],
  (templates, submissions) => {
    const candidates = [
      ...submissions.map(item => ({
        id: item.templateId,
        name: item.templateName,
      })),
      ...templates.filter(template => template.version > 0),
    ];
    const templatesById = new Map(
      candidates.map(template => [template.id, template]),
    );
    const isArchived = template => template.status === 'archived';

    return [...templatesById.values()].sort(
      (first, second) =>
        isArchived(first) - isArchived(second) ||
        first.name.localeCompare(second.name),
    );
  },
);
