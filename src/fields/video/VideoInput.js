import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import Notice from '../../components/Notice';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import AppError from '../../domain/AppError';
import { isVideoTooLong } from '../../domain/forms/fieldRules/media';
import { formatPair, formatTimestamp } from '../../i18n/format';
import { formatBytes } from '../../i18n/formatBytes';
import CameraDeniedNotice from '../common/CameraDeniedNotice';
import CaptureTile from '../common/CaptureTile';
import { MAX_POSTER_SIDE } from '../common/mediaSizes';
import useCameraAccess from '../common/useCameraAccess';
import useMediaAnswer from '../common/useMediaAnswer';
import useMediaImport from '../common/useMediaImport';
import useRemovalConfirmation from '../common/useRemovalConfirmation';
import VideoCamera from './VideoCamera';
import VideoPreview from './VideoPreview';

const AttachedVideo = ({ title, item, onRemove }) => {
  const { t } = useTranslation();
  const { removalSheet, confirmRemoval } = useRemovalConfirmation(
    'video',
    onRemove,
  );
  const { capturedAt, bytes } = item;

  return (
    <Column>
      <VideoPreview title={title} item={item} />
      <Row gap="sm">
        <Column fill>
          {Boolean(capturedAt && bytes) && (
            <Text variant="caption" color="textMuted">
              {formatPair(formatTimestamp(capturedAt), formatBytes(bytes))}
            </Text>
          )}
        </Column>
        <IconButton
          icon="trash-can-outline"
          label={t('capture.video.delete')}
          onPress={() => confirmRemoval(item)}
        />
      </Row>
      <ConfirmSheet sheet={removalSheet} />
    </Column>
  );
};

const VideoInput = props => {
  const { t } = useTranslation();
  const { gallery, images } = useDevice();
  const answer = useMediaAnswer(props);
  const cameraAccess = useCameraAccess(answer.prepareCapture);
  const { field } = props;
  const [item] = answer.items;
  const canAdd = answer.quota.remainingCount > 0;

  const storeVideo = async ({ uri, contentType, ...details }) => {
    if (isVideoTooLong(details.durationSeconds)) {
      throw new AppError(
        'video_too_long',
        `video has durationSeconds=${details.durationSeconds}`,
      );
    }
    // A video whose first frame cannot be decoded is kept without a poster.
    const thumbnailUri = await images
      .createVideoPoster(uri, MAX_POSTER_SIDE)
      .catch(() => null);
    return {
      ...details,
      ...(await answer.storeFile({ uri, thumbnailUri, contentType })),
    };
  };

  const [importVideo, isImporting] = useMediaImport(answer, {
    pickFiles: async () => [await gallery.pickVideo()].filter(Boolean),
    storeItem: video =>
      storeVideo({
        ...video,
        captureSource: 'gallery',
        capturedAt: new Date().toISOString(),
      }),
  });

  return (
    <>
      {item && (
        <AttachedVideo
          title={field.label}
          item={item}
          onRemove={answer.removeItem}
        />
      )}
      {canAdd && (
        <Row gap="sm" align="stretch">
          <CaptureTile
            icon="video-outline"
            label={t('capture.video.record')}
            disabled={isImporting}
            onPress={cameraAccess.openCamera}
          />
          {!field.isCameraOnly && (
            <CaptureTile
              icon="image-outline"
              label={t('capture.gallery')}
              isBusy={isImporting}
              onPress={importVideo}
            />
          )}
        </Row>
      )}
      {!item && !canAdd && <Notice message={t('capture.video.limitReached')} />}
      <CameraDeniedNotice access={cameraAccess} />
      {cameraAccess.isOpen && (
        <VideoCamera
          title={field.label}
          onAccept={async video => answer.addItem(await storeVideo(video))}
          onClose={cameraAccess.closeCamera}
        />
      )}
    </>
  );
};

export default VideoInput;
