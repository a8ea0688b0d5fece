import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { findNearbyPlaces } from '../../../domain/location/places';
import { isAtPlace } from '../../../domain/location/values';
import { selectPlaces } from '../../../store/selectors/places';

const NO_PLACES = [];

/** Until the user chooses, `place` is the nearest one if `position` is at it, and otherwise null. */
const usePlaceChoice = ({ position, offersPlaces }) => {
  const places = useSelector(state =>
    offersPlaces ? selectPlaces(state) : NO_PLACES,
  );
  const [choice, setChoice] = useState(null);
  const nearbyPlaces = useMemo(
    () => (position ? findNearbyPlaces(places, position) : NO_PLACES),
    [places, position],
  );

  const [nearestPlace] = nearbyPlaces;
  const defaultPlace =
    nearestPlace && isAtPlace(position, nearestPlace) ? nearestPlace : null;

  return {
    places,
    nearbyPlaces,
    place: choice ? choice.place : defaultPlace,
    choosePlace: place => setChoice({ place }),
  };
};

export default usePlaceChoice;
