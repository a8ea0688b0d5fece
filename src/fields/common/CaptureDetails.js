import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import Text from '../../components/Text';
import { formatPair, formatTimestamp } from '../../i18n/format';
import { formatAccuracy, formatCoordinates } from '../../i18n/formatLocation';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'image-outline' };

const Detail = ({ icon, color = 'textMuted', text }) => (
  <Row gap="sm">
    <Icon name={icon} size={18} color={color} />
    <Column fill>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Column>
  </Row>
);

/** When, how and where a photo or video was captured. */
const CaptureDetails = ({ item }) => {
  const { t } = useTranslation();
  const { capturedAt, captureSource, accuracyMeters } = item;

  const formatPosition = () =>
    typeof accuracyMeters === 'number'
      ? formatPair(formatCoordinates(item), formatAccuracy(accuracyMeters))
      : formatCoordinates(item);

  return (
    <Column gap="xs">
      {Boolean(capturedAt) && (
        <Detail icon="clock-outline" text={formatTimestamp(capturedAt)} />
      )}
      {captureSource in SOURCE_ICONS && (
        <Detail
          icon={SOURCE_ICONS[captureSource]}
          text={t(`capture.sources.${captureSource}`, {
            context: item.isAnnotated ? 'annotated' : undefined,
          })}
        />
      )}
      {typeof item.lat === 'number' && typeof item.lng === 'number' ? (
        <Detail icon="map-marker-outline" text={formatPosition()} />
      ) : (
        <Detail icon="map-marker-off-outline" text={t('capture.noPosition')} />
      )}
      {item.isMocked && (
        <Detail
          icon="alert-outline"
          color="warning"
          text={t('capture.mockedPosition')}
        />
      )}
    </Column>
  );
};

export default CaptureDetails;
