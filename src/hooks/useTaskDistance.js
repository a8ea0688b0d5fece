import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getDistanceMeters } from '../domain/location/distances';
import { formatDistance } from '../i18n/formatLocation';
import useIsInForeground from './useIsInForeground';
import usePositionWatch from './usePositionWatch';

const WATCH_DURATION_MS = 15000;

/** Home can stay open all day, so the GPS runs only briefly each time the screen appears. */
const usePositionSample = isEnabled => {
  const isFocused = useIsFocused();
  const isActive = useIsInForeground() && isFocused && isEnabled;
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [sample, setSample] = useState(null);
  const { position } = usePositionWatch(isActive && !hasTimedOut);

  useEffect(() => {
    const timeout = setTimeout(() => setHasTimedOut(true), WATCH_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      setHasTimedOut(false);
      setSample(null);
    };
  }, [isActive]);

  useEffect(() => {
    if (position) {
      setSample(position);
    }
  }, [position]);

  return sample;
};

/** The formatted distance from a GPS fix to the task's place, or null without either. */
const useTaskDistance = task => {
  const hasPlace = task.placeId !== null;
  const position = usePositionSample(hasPlace);

  return hasPlace && position
    ? formatDistance(getDistanceMeters(position, task))
    : null;
};

export default useTaskDistance;
