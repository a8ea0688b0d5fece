import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { findNearbyPlaces } from '../../../domain/location/places';
import { isAtPlace } from '../../../domain/location/values';
import { selectPlaces } from '../../../store/selectors/places';
import { selectOwnTask } from '../../../store/selectors/tasks';
import { useFormContext } from '../../FormContext';

const NO_PLACES = [];

/** Until the user chooses, `place` is the task's, else the nearest one if `position` is at it, else null. */
const usePlaceChoice = ({ position, offersPlaces }) => {
  const places = useSelector(state =>
    offersPlaces ? selectPlaces(state) : NO_PLACES,
  );
  const taskId = useFormContext()?.taskId;
  const taskPlaceId = useSelector(
    state => selectOwnTask(state, taskId)?.placeId,
  );
  const [choice, setChoice] = useState(null);
  const nearbyPlaces = useMemo(
    () => (position ? findNearbyPlaces(places, position) : NO_PLACES),
    [places, position],
  );

  const [nearestPlace] = nearbyPlaces;
  const defaultPlace =
    places.find(({ id }) => id === taskPlaceId) ??
    (nearestPlace && isAtPlace(position, nearestPlace) ? nearestPlace : null);

  return {
    places,
    nearbyPlaces,
    place: choice ? choice.place : defaultPlace,
    choosePlace: place => setChoice({ place }),
  };
};

export default usePlaceChoice;
