import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import {
  ReviewControls,
  ShutterControls,
} from '../../components/media/camera/CameraControls';
import ReviewOverlay from '../../components/media/camera/ReviewOverlay';
import useViewfinder from '../../components/media/camera/useViewfinder';
import Viewfinder from '../../components/media/camera/Viewfinder';
import DarkModal from '../../components/media/DarkModal';
import useCloseConfirmation from '../../components/media/useCloseConfirmation';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { useDevice } from '../../device/DeviceContext';
import { MAX_VIDEO_SECONDS } from '../../domain/forms/fieldRules/media';
import useAsyncAction from '../../hooks/useAsyncAction';
import usePermission from '../../hooks/usePermission';
import usePositionWatch from '../../hooks/usePositionWatch';
import PermissionNotice from '../common/PermissionNotice';
import RecordingCountdown from './RecordingCountdown';
import useVideoRecorder from './useVideoRecorder';
import VideoPlayback from './VideoPlayback';

const RecorderModal = ({ title, hasAudio, onAccept, onClose }) => {
  const { t } = useTranslation();
  const { VideoView } = useDevice().camera;
  const viewfinder = useViewfinder();
  const recorder = useVideoRecorder(usePositionWatch(true).position);
  const { video, isRecording } = recorder;

  const [acceptVideo, isSaving] = useAsyncAction(async () => {
    await onAccept(video);
    onClose();
  });

  const { closeSheet, requestClose } = useCloseConfirmation({
    hasUnsavedWork: isRecording || Boolean(video),
    isSaving,
    title: t('capture.video.discardTitle'),
    onClose,
  });

  return (
    <DarkModal
      title={title}
      subtitle={t('capture.video.limit', { seconds: MAX_VIDEO_SECONDS })}
      action={!video && viewfinder.torchAction}
      onClose={requestClose}
    >
      <Viewfinder
        viewfinder={viewfinder}
        CameraView={VideoView}
        cameraProps={{ ref: recorder.cameraRef, hasAudio }}
        isPaused={Boolean(video)}
        review={
          video && (
            <ReviewOverlay>
              <VideoPlayback uri={video.uri} />
            </ReviewOverlay>
          )
        }
      >
        {isRecording && (
          <RecordingCountdown startedAtMs={recorder.startedAtMs} />
        )}
        {!isRecording && !hasAudio && (
          <Column padding="lg">
            <PermissionNotice
              icon="microphone-off"
              message={t('capture.video.microphoneDenied')}
            />
          </Column>
        )}
      </Viewfinder>
      {video ? (
        <ReviewControls
          acceptLabel={t('capture.video.use')}
          isSaving={isSaving}
          onRetake={recorder.discardVideo}
          onAccept={acceptVideo}
        />
      ) : (
        <ShutterControls
          viewfinder={viewfinder}
          shape={isRecording ? 'stop' : 'record'}
          label={t(isRecording ? 'capture.video.stop' : 'capture.video.start')}
          isBusy={recorder.isBusy}
          onPress={recorder.toggleRecording}
        />
      )}
      <ConfirmSheet sheet={closeSheet} />
    </DarkModal>
  );
};

/** Asks for the microphone, then records: without sound if it is refused. `onAccept(video)` stores the result. */
const VideoCamera = props => {
  const microphone = usePermission('microphone');
  const requestMicrophone = useEffectEvent(microphone.requestPermission);
  const [hasRequested, setHasRequested] = useState(false);

  useEffect(() => {
    requestMicrophone().finally(() => setHasRequested(true));
  }, []);

  return (
    hasRequested && (
      <RecorderModal hasAudio={microphone.status === 'granted'} {...props} />
    )
  );
};

export default VideoCamera;
