import { invalidateTaskQueries } from '../../store/endpoints/tasks';
import { updateCache } from '../caches';

/** Replaces the cached copy of the task with `id`, or removes it when `task` is null. */
export const replaceCachedTask = async (scope, id, task) => {
  await updateCache(scope, 'tasks', data => ({
    items: (data?.items ?? [])
      .map(item => (item.id === id ? task : item))
      .filter(Boolean),
  }));
  scope.dispatch(invalidateTaskQueries());
};
