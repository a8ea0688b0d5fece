import { useIsFocused } from '@react-navigation/native';
import { getDistanceMeters } from '../domain/location/distances';
import { formatDistance } from '../i18n/formatLocation';
import usePositionWatch from './usePositionWatch';

/** The formatted distance from a fresh fix to the task's place, or null without either. */
const useTaskDistance = task => {
  const hasPlace = task.placeId !== null;
  const { position } = usePositionWatch(useIsFocused() && hasPlace);

  return hasPlace && position
    ? formatDistance(getDistanceMeters(position, task))
    : null;
};

export default useTaskDistance;
