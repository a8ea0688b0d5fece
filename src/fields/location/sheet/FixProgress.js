import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Layout';
import ProgressBar from '../../../components/ProgressBar';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {
  formatAccuracy,
  formatCoordinates,
} from '../../../i18n/formatLocation';
import AccuracyGauge from './AccuracyGauge';

const STATUS_TAGS = {
  searching: { tone: 'accent', icon: 'satellite-variant' },
  improving: { tone: 'accent', icon: 'timer-sand' },
  inaccurate: { tone: 'warning', icon: 'alert-outline' },
  accurate: { tone: 'success', icon: 'check' },
};

const FixProgress = ({ position, status, targetAccuracyMeters }) => {
  const { t } = useTranslation();

  return (
    <>
      <AccuracyGauge
        accuracyMeters={position?.accuracyMeters}
        targetAccuracyMeters={targetAccuracyMeters}
      />
      <Column gap="sm">
        <Row wrap gap="sm" justify="space-between">
          <Text variant="figure" color={position ? 'text' : 'textMuted'}>
            {position
              ? formatAccuracy(position.accuracyMeters)
              : t('location.locating')}
          </Text>
          <Row aria-live="polite">
            <Tag
              label={t(`location.status.${status}`)}
              {...STATUS_TAGS[status]}
            />
          </Row>
        </Row>
        <ProgressBar
          label={t('location.accuracyLabel')}
          color={STATUS_TAGS[status].tone}
          progress={
            position ? targetAccuracyMeters / position.accuracyMeters : 0
          }
        />
        <Text variant="caption" color="textMuted">
          {position
            ? t('location.updated', {
                coordinates: formatCoordinates(position),
              })
            : t('location.searchingHint')}
        </Text>
      </Column>
    </>
  );
};

export default FixProgress;
