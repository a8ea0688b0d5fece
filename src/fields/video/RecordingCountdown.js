import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout';
import ProgressBar from '../../components/ProgressBar';
import Tag from '../../components/Tag';
import { MAX_VIDEO_SECONDS } from '../../domain/forms/fieldRules/media';
import useNow from '../../hooks/useNow';
import { formatDuration } from './formatDuration';

const REFRESH_INTERVAL_MS = 250;

const RecordingCountdown = ({ startedAtMs }) => {
  const { t } = useTranslation();
  const elapsedSeconds = (useNow(REFRESH_INTERVAL_MS) - startedAtMs) / 1000;
  const remainingSeconds = Math.max(0, MAX_VIDEO_SECONDS - elapsedSeconds);

  return (
    <Column gap="sm" padding="lg">
      <ProgressBar
        label={t('capture.video.recording')}
        color="error"
        progress={elapsedSeconds / MAX_VIDEO_SECONDS}
      />
      <Row role="timer" justify="center">
        <Tag
          tone="error"
          icon="record"
          label={t('capture.video.remaining', {
            duration: formatDuration(Math.ceil(remainingSeconds)),
          })}
        />
      </Row>
    </Column>
  );
};

export default RecordingCountdown;
