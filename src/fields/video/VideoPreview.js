import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconBadge from '../../components/IconBadge';
import { Column } from '../../components/Layout';
import DarkModal from '../../components/media/DarkModal';
import MediaThumbnail from '../../components/MediaThumbnail';
import Tag from '../../components/Tag';
import Touchable from '../../components/Touchable';
import useMediaUri from '../../hooks/useMediaUri';
import { formatDuration } from '../../i18n/formatDuration';
import { makeStyles } from '../../theme';
import CaptureDetails from '../common/CaptureDetails';
import MediaLoadStatus from '../common/MediaLoadStatus';
import VideoPlayback from './VideoPlayback';

const VideoViewer = ({ item }) => {
  const file = useMediaUri(item, { kind: 'video' });

  return (
    <>
      <Column fill justify="center">
        {file.uri && <VideoPlayback uri={file.uri} />}
        <MediaLoadStatus file={file} />
      </Column>
      <Column padding="lg">
        <CaptureDetails item={item} />
      </Column>
    </>
  );
};

/** A video's poster, which opens the player. */
const VideoPreview = ({ title, item }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPlaying, setIsPlaying] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('capture.video.play')}
        onPress={() => setIsPlaying(true)}
        style={styles.poster}
      >
        <MediaThumbnail
          item={item}
          kind="video"
          style={StyleSheet.absoluteFill}
        />
        <IconBadge icon="play" size={56} />
        {typeof item.durationSeconds === 'number' && (
          <View style={styles.duration}>
            <Tag
              icon="video-outline"
              label={formatDuration(item.durationSeconds)}
            />
          </View>
        )}
      </Touchable>
      {isPlaying && (
        <DarkModal title={title} onClose={() => setIsPlaying(false)}>
          <VideoViewer item={item} />
        </DarkModal>
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  poster: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
  duration: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
}));

export default VideoPreview;
