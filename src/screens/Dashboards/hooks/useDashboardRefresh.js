import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { selectDashboardPeriod } from '../../../store/selectors/dashboards';
import { refreshDashboard } from '../../../sync/dashboards/refreshDashboard';

const REFRESH_INTERVAL_MS = 60000;

/** Refreshes when the screen opens, the period changes or the phone reconnects, and every minute. */
const useDashboardRefresh = () => {
  const dispatch = useDispatch();
  const period = useSelector(selectDashboardPeriod);
  const isOnline = useSelector(selectIsOnline);
  const [errorCodesByPeriod, setErrorCodesByPeriod] = useState({});

  const refreshValues = useCallback(async () => {
    const errorCode = await dispatch(refreshDashboard(period));
    setErrorCodesByPeriod(codes => ({ ...codes, [period]: errorCode }));
  }, [dispatch, period]);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) {
        return undefined;
      }
      const refreshInForeground = () => {
        if (AppState.currentState !== 'background') {
          refreshValues();
        }
      };

      refreshValues();
      const interval = setInterval(refreshInForeground, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener(
        'change',
        refreshInForeground,
      );

      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    }, [isOnline, refreshValues]),
  );

  return { errorCode: errorCodesByPeriod[period], refreshValues };
};

export default useDashboardRefresh;
