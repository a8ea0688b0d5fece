import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { isReportUnfinished } from '../../../domain/reports';
import useIsInForeground from '../../../hooks/useIsInForeground';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { useListReportPagesInfiniteQuery } from '../../../store/endpoints/reports';

const POLL_INTERVAL_MS = 2000;

/** Polls while a report is unfinished, because a push event can be lost. */
const useLiveReports = () => {
  const query = useListReportPagesInfiniteQuery();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useSelector(selectIsOnline);
  const { currentData, refetch } = query;
  const reports = currentData?.pages.flatMap(page => page.items) ?? [];
  const isPolling =
    isFocused && isInForeground && isOnline && reports.some(isReportUnfinished);

  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    const interval = setInterval(() => refetch(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPolling, refetch]);

  return { query, reports };
};

export default useLiveReports;
