import { buildLayout } from '../domain/forms/layout';
import { removePersonalValues } from '../domain/forms/personalValues';
import { selectRecords } from '../store/queueSlice';
import { selectTemplateVersion } from '../store/templateVersionsSlice';
import { storeRecords } from './records';

/** Removes personal values from unsent edits and deletions of submissions that were erased. */
export const applyErasures = (scope, submissions) =>
  scope.runExclusive(() => {
    const state = scope.getState();
    const erasedIds = new Set(
      submissions.filter(({ erasedAt }) => erasedAt).map(({ id }) => id),
    );
    const records = selectRecords(state).filter(
      record =>
        !record.isErased &&
        (erasedIds.has(record.id) || record.errorCode === 'submission_erased'),
    );

    return storeRecords(
      scope,
      records.map(record => ({
        ...record,
        isErased: true,
        values: removePersonalValues(
          buildLayout(selectTemplateVersion(state, record).fields),
          record.values,
        ),
      })),
    );
  });
