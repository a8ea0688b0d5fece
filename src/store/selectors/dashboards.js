import { selectCachedData } from '../cachesSlice';
import { selectPreferences } from '../preferencesSlice';

export const selectDashboardPeriod = state =>
  selectPreferences(state).dashboardPeriod ?? 'last7Days';

/** The chosen period's `{ items, updatedAt }`, if cached. An item is `{ widget, values }`. */
export const selectDashboard = state =>
  selectCachedData(state, 'dashboards')?.[selectDashboardPeriod(state)];
