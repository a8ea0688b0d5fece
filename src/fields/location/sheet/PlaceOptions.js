import { Fragment, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import OptionRow from '../../../components/inputs/OptionRow';
import SearchInput from '../../../components/inputs/SearchInput';
import { Column } from '../../../components/Layout';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import { getDistanceMeters } from '../../../domain/location/distances';
import { searchPlaces } from '../../../domain/location/places';
import { formatDistance } from '../../../i18n/formatLocation';

const MAX_NEARBY_PLACES = 3;
const MAX_SEARCH_RESULTS = 20;

const PlaceRadioGroup = ({ places, position, placeChoice }) => {
  const { t } = useTranslation();
  const { place: selectedPlace, choosePlace } = placeChoice;
  const isSelected = place => place.id === selectedPlace?.id;
  const listedPlaces =
    !selectedPlace || places.some(isSelected)
      ? places
      : [...places, selectedPlace];

  return (
    <View role="radiogroup" aria-label={t('location.place')}>
      {listedPlaces.map(place => (
        <Fragment key={place.id}>
          <OptionRow
            label={place.name}
            hint={place.address}
            isSelected={isSelected(place)}
            trailing={
              position && (
                <Text variant="caption" color="textMuted">
                  {formatDistance(getDistanceMeters(position, place))}
                </Text>
              )
            }
            onPress={() => choosePlace(place)}
          />
          <Divider />
        </Fragment>
      ))}
      {position && listedPlaces.length > 0 && (
        <OptionRow
          label={t('location.noPlace')}
          isSelected={!selectedPlace}
          onPress={() => choosePlace(null)}
        />
      )}
    </View>
  );
};

export const NearbyPlaces = ({ position, placeChoice, onSearch }) => {
  const { t } = useTranslation();
  const places = placeChoice.nearbyPlaces.slice(0, MAX_NEARBY_PLACES);

  return (
    <View>
      <SectionHeading
        title={t('location.nearbyPlaces')}
        trailing={
          <Button
            variant="link"
            label={t('location.allPlaces')}
            onPress={onSearch}
          />
        }
      />
      {places.length === 0 && (
        <Text color="textMuted">{t('location.noNearbyPlaces')}</Text>
      )}
      <PlaceRadioGroup
        places={places}
        position={position}
        placeChoice={placeChoice}
      />
    </View>
  );
};

export const PlaceSearch = ({ position, placeChoice }) => {
  const { t } = useTranslation();
  const { places, nearbyPlaces } = placeChoice;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchPlaces(places, deferredQuery),
    [places, deferredQuery],
  );
  const nearestFirst = new Set([
    ...searchPlaces(nearbyPlaces, deferredQuery),
    ...matches.slice(0, MAX_SEARCH_RESULTS),
  ]);

  return (
    <Column gap="sm">
      <SearchInput
        label={t('location.searchPlaces')}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 && (
        <Text color="textMuted" align="center">
          {t('common.noMatches', { query })}
        </Text>
      )}
      <PlaceRadioGroup
        places={[...nearestFirst].slice(0, MAX_SEARCH_RESULTS)}
        position={position}
        placeChoice={placeChoice}
      />
      {matches.length > MAX_SEARCH_RESULTS && (
        <Text variant="caption" color="textMuted" align="center">
          {t('location.morePlaces')}
        </Text>
      )}
    </Column>
  );
};
