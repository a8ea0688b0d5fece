import { Column, Row } from '../../components/Layout';
import Text from '../../components/Text';
import { formatTimestamp } from '../../i18n/format';
import { formatCoordinates } from '../../i18n/formatLocation';
import LocationEvidence from './LocationEvidence';

/** A location value as text, with one `action` button beside it. */
const LocationDetails = ({ location, action }) => {
  const { placeName, capturedAt } = location;
  const [title, ...details] = [
    placeName,
    formatCoordinates(location),
    capturedAt && formatTimestamp(capturedAt),
  ].filter(Boolean);

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Text variant="value" selectable>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" selectable>
            {details.join('\n')}
          </Text>
        </Column>
        {action}
      </Row>
      <LocationEvidence location={location} />
    </Column>
  );
};

export default LocationDetails;
