import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { MAX_VIDEO_SECONDS } from '../../domain/forms/fieldRules/media';
import useNow from '../../hooks/useNow';
import { formatDuration } from '../../i18n/formatDuration';
import { makeStyles } from '../../theme';
import { RECORDING_COLOR } from '../../theme/drawingColors';

const REFRESH_INTERVAL_MS = 250;
const WARNING_SECONDS = 10;

const RecordingCountdown = ({ startedAtMs }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const elapsedSeconds = (useNow(REFRESH_INTERVAL_MS) - startedAtMs) / 1000;
  const remainingSeconds = Math.max(0, MAX_VIDEO_SECONDS - elapsedSeconds);
  const color = remainingSeconds > WARNING_SECONDS ? 'text' : 'warning';

  return (
    <Column gap="sm" padding="md" style={styles.panel}>
      <Row role="timer" gap="sm" justify="center">
        <View style={styles.dot} />
        <Text variant="header" color={color} style={styles.digits}>
          {t('capture.video.remaining', {
            duration: formatDuration(Math.ceil(remainingSeconds)),
          })}
        </Text>
      </Row>
      <ProgressBar
        label={t('capture.video.recording')}
        color={color}
        progress={elapsedSeconds / MAX_VIDEO_SECONDS}
      />
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  panel: {
    alignSelf: 'center',
    minWidth: 160,
    marginTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: RECORDING_COLOR,
  },
  digits: { fontVariant: ['tabular-nums'] },
}));

export default RecordingCountdown;
