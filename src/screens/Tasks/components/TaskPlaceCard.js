import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import MapPin from '../../../components/map/MapPin';
import MapsAppButton from '../../../components/map/MapsAppButton';
import MarkerMap from '../../../components/map/MarkerMap';
import Tag from '../../../components/Tag';
import TaggedRow from '../../../components/TaggedRow';
import Text from '../../../components/Text';
import usePermission from '../../../hooks/usePermission';
import { isLocationPermitted } from '../../../hooks/usePositionWatch';
import useTaskDistance from '../../../hooks/useTaskDistance';

const PlaceDistance = ({ task, permission }) => {
  const { t } = useTranslation();
  const distance = useTaskDistance(task);

  if (distance) {
    return (
      <Tag
        tone="accent"
        icon="near-me"
        label={t('tasks.distanceAway', { distance })}
      />
    );
  }
  if (isLocationPermitted(permission.status)) {
    return <Tag icon="crosshairs-question" label={t('tasks.noPosition')} />;
  }
  return permission.status === null ? (
    <Button
      variant="link"
      label={t('tasks.showDistance')}
      onPress={permission.requestPermission}
    />
  ) : (
    <Button
      variant="link"
      label={t('tasks.allowLocation')}
      onPress={permission.openSettings}
    />
  );
};

const TaskPlaceCard = ({ task }) => {
  const permission = usePermission('location');
  const { placeId, placeName, placeAddress, lat, lng } = task;
  // The key restarts the position watch once the permission is granted.
  const distance = (
    <PlaceDistance
      key={permission.status}
      task={task}
      permission={permission}
    />
  );

  return (
    <Card gap="md" padding="lg">
      <Row gap="xs">
        <Column fill>
          <TaggedRow tag={distance}>
            <Text variant="rowTitle">{placeName}</Text>
            {Boolean(placeAddress) && (
              <Text selectable variant="caption" color="textMuted">
                {placeAddress}
              </Text>
            )}
          </TaggedRow>
        </Column>
        <MapsAppButton position={{ lat, lng }} />
      </Row>
      <MarkerMap
        markers={[
          {
            id: placeId,
            lat,
            lng,
            label: placeName,
            content: <MapPin icon="map-marker" />,
          },
        ]}
      />
    </Card>
  );
};

export default TaskPlaceCard;
