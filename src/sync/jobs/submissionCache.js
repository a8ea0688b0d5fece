import { CACHED_SUBMISSION_COUNT } from '../../api/submissions';
import { updateCache } from '../caches';

const updateCachedSubmissions = (scope, updateItems) =>
  updateCache(scope, 'submissions', data => ({
    ...data,
    items: updateItems(data?.items ?? []),
  }));

export const addCachedSubmissions = (scope, submissions) => {
  const addedIds = new Set(submissions.map(({ id }) => id));
  return updateCachedSubmissions(scope, items =>
    [...submissions, ...items.filter(({ id }) => !addedIds.has(id))]
      .sort(
        (first, second) =>
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      )
      .slice(0, CACHED_SUBMISSION_COUNT),
  );
};

export const removeCachedSubmission = (scope, submissionId) =>
  updateCachedSubmissions(scope, items =>
    items.filter(({ id }) => id !== submissionId),
  );
