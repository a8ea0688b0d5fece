import { Mutex } from 'async-mutex';
import { listWidgetValues } from '../../api/dashboards';
import { selectIsOnline } from '../../store/connectivitySlice';
import { updateCache } from '../caches';
import { captureErrorCode } from '../expectedErrors';
import { createUserThunk } from '../userScope';

// Requests run one at a time, so that a slow response cannot replace a newer one.
const createRequestMutex = () => new Mutex();

const serializeWidgets = items =>
  JSON.stringify(items.map(item => item.widget));

/** Drops the periods that were cached before a widget was added, edited, moved or deleted. */
const removeOutdatedPeriods = (dashboardsByPeriod, currentItems) =>
  Object.fromEntries(
    Object.entries(dashboardsByPeriod).filter(
      ([, { items }]) =>
        serializeWidgets(items) === serializeWidgets(currentItems),
    ),
  );

const downloadDashboard = async (scope, period) => {
  const items = await listWidgetValues(scope.api, { period });

  await updateCache(scope, 'dashboards', (dashboardsByPeriod = {}) => ({
    ...removeOutdatedPeriods(dashboardsByPeriod, items),
    [period]: { items, updatedAt: new Date().toISOString() },
  }));
};

/** Resolves to an error code, or to null on success. */
export const refreshDashboard = createUserThunk(async (scope, period) => {
  if (!selectIsOnline(scope.getState())) {
    return 'offline';
  }
  return scope
    .getInstance(createRequestMutex)
    .runExclusive(() => captureErrorCode(downloadDashboard(scope, period)));
});
