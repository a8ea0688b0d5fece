import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import EmptyState from '../../components/states/EmptyState';
import { useDevice } from '../../device/DeviceContext';

/** Fills its parent with the player, or with the reason that it cannot play. */
const VideoPlayback = ({ uri }) => {
  const { t } = useTranslation();
  const { PlayerView } = useDevice().videoPlayer;
  const [hasFailed, setHasFailed] = useState(false);

  if (!hasFailed) {
    return <PlayerView uri={uri} onError={() => setHasFailed(true)} />;
  }
  return (
    <ScrollView>
      <EmptyState
        icon="video-off-outline"
        tone="warning"
        title={t('capture.video.playbackFailed')}
        message={t('capture.video.playbackFailedHint')}
        action={{
          icon: 'refresh',
          label: t('common.retry'),
          onPress: () => setHasFailed(false),
        }}
      />
    </ScrollView>
  );
};

export default VideoPlayback;
