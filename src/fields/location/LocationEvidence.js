import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { classifyPresence } from '../../domain/location/values';
import { formatPair } from '../../i18n/format';
import { formatAccuracy, formatDistance } from '../../i18n/formatLocation';

const PRESENCE_TAGS = {
  mocked: { tone: 'error', icon: 'alert-octagon-outline' },
  noFix: { tone: 'warning', icon: 'crosshairs-off' },
  offSite: { tone: 'warning', icon: 'map-marker-alert' },
  onSite: { tone: 'success', icon: 'map-marker-check' },
  uncertain: { tone: 'textMuted', icon: 'map-marker-question' },
};

const styles = StyleSheet.create({
  description: { flexShrink: 1 },
});

const describeEvidence = (t, location) => {
  const { captureSource, accuracyMeters, placeDistanceMeters } = location;
  if (captureSource === 'place') {
    return t('location.pickedPlace');
  }

  const accuracy =
    typeof accuracyMeters === 'number'
      ? formatAccuracy(accuracyMeters)
      : t('location.unknownAccuracy');
  if (typeof placeDistanceMeters !== 'number') {
    return accuracy;
  }
  const distance = formatDistance(placeDistanceMeters);
  return formatPair(t('location.placeDistance', { distance }), accuracy);
};

/** How far a location value can be trusted: its distance, accuracy and presence tag. */
const LocationEvidence = ({ location }) => {
  const { t } = useTranslation();
  const presence = classifyPresence(location);

  return (
    <Row wrap gap="sm" justify="space-between">
      <Text variant="caption" color="textMuted" style={styles.description}>
        {describeEvidence(t, location)}
      </Text>
      {presence && (
        <Tag
          label={t(`location.presence.${presence}`)}
          {...PRESENCE_TAGS[presence]}
        />
      )}
    </Row>
  );
};

export default LocationEvidence;
