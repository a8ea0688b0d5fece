import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  ReviewControls,
  ShutterControls,
} from '../../components/media/camera/CameraControls';
import ReviewOverlay from '../../components/media/camera/ReviewOverlay';
import useCaptureCleanup from '../../components/media/camera/useCaptureCleanup';
import useViewfinder from '../../components/media/camera/useViewfinder';
import Viewfinder from '../../components/media/camera/Viewfinder';
import DarkModal from '../../components/media/DarkModal';
import useCloseConfirmation from '../../components/media/useCloseConfirmation';
import MediaThumbnail from '../../components/MediaThumbnail';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Text from '../../components/Text';
import { showErrorToast } from '../../components/Toast';
import Touchable from '../../components/Touchable';
import { useDevice } from '../../device/DeviceContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import usePositionWatch from '../../hooks/usePositionWatch';
import { makeStyles } from '../../theme';

const DoneButton = ({ lastItem, onPress }) => {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('common.done')}
      onPress={() => onPress()}
      style={useStyles().done}
    >
      <MediaThumbnail item={lastItem} size={48} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {t('common.done')}
      </Text>
    </Touchable>
  );
};

const PhotoReview = ({ uri }) => {
  const { t } = useTranslation();

  return (
    <ReviewOverlay>
      <Image
        accessible
        aria-label={t('capture.photo.review')}
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </ReviewOverlay>
  );
};

/** Adds each accepted photo to `answer`, and stays open until Done or the limit. */
const PhotoCamera = ({ title, answer, onClose }) => {
  const { t } = useTranslation();
  const { PhotoView } = useDevice().camera;
  const { position } = usePositionWatch(true);
  const viewfinder = useViewfinder();
  const cameraRef = useRef(null);
  const [photo, setPhoto] = useState(null);
  const lastItem = answer.items.at(-1);
  useCaptureCleanup(photo?.uri);

  const [takePhoto, isCapturing] = useAsyncAction(
    async () =>
      setPhoto({
        ...position,
        capturedAt: new Date().toISOString(),
        captureSource: 'camera',
        uri: await cameraRef.current.takePhoto(),
      }),
    { onError: () => showErrorToast('photo_capture_failed') },
  );

  const [acceptPhoto, isSaving] = useAsyncAction(async () => {
    const isLastPhoto = answer.quota.remainingCount === 1;
    await answer.addItem(await answer.storePhoto(photo));
    setPhoto(null);
    if (isLastPhoto) {
      onClose();
    }
  });

  const { closeSheet, requestClose } = useCloseConfirmation({
    hasUnsavedWork: isCapturing || photo !== null,
    isSaving,
    title: t('capture.photo.discardTitle'),
    onClose,
  });

  return (
    <DarkModal
      title={title}
      subtitle={t('capture.photo.cameraCount', answer.quota)}
      action={!photo && viewfinder.torchAction}
      onClose={requestClose}
    >
      <Viewfinder
        viewfinder={viewfinder}
        CameraView={PhotoView}
        cameraProps={{ ref: cameraRef }}
        review={photo && <PhotoReview uri={photo.uri} />}
      />
      {photo ? (
        <ReviewControls
          acceptLabel={t('capture.photo.use')}
          isSaving={isSaving}
          onRetake={() => setPhoto(null)}
          onAccept={acceptPhoto}
        />
      ) : (
        <ShutterControls
          viewfinder={viewfinder}
          shape="photo"
          label={t('capture.photo.take')}
          isBusy={isCapturing}
          onPress={takePhoto}
          trailing={
            lastItem && (
              <DoneButton lastItem={lastItem} onPress={requestClose} />
            )
          }
        />
      )}
      <ConfirmSheet sheet={closeSheet} />
    </DarkModal>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  done: { alignItems: 'center', gap: spacing.xs },
}));

export default PhotoCamera;
