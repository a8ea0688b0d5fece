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
    const isErased = record =>
      erasedIds.has(record.id) ||
      record.isErased ||
      record.errorCode === 'submission_erased';

    // An open form can save the values again, so every refresh checks them.
    return storeRecords(
      scope,
      selectRecords(state)
        .filter(
          record => isErased(record) && selectTemplateVersion(state, record),
        )
        .flatMap(record => {
          const { fields } = selectTemplateVersion(state, record);
          const values = removePersonalValues(
            buildLayout(fields),
            record.values,
          );
          return JSON.stringify(values) === JSON.stringify(record.values)
            ? []
            : [{ ...record, isErased: true, values }];
        }),
    );
  });
