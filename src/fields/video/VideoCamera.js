import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { Column } from '../../components/Layout';
import {
  ReviewControls,
  ShutterControls,
} from '../../components/media/camera/CameraControls';
import ReviewCover from '../../components/media/camera/ReviewCover';
import useCaptureCleanup from '../../components/media/camera/useCaptureCleanup';
import useViewfinder from '../../components/media/camera/useViewfinder';
import Viewfinder from '../../components/media/camera/Viewfinder';
import DarkModal from '../../components/media/DarkModal';
import useCloseConfirmation from '../../components/media/useCloseConfirmation';
import Notice from '../../components/Notice';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { useDevice } from '../../device/DeviceContext';
import { MAX_VIDEO_SECONDS } from '../../domain/forms/fieldRules/media';
import useAsyncAction from '../../hooks/useAsyncAction';
import usePermission from '../../hooks/usePermission';
import usePositionWatch from '../../hooks/usePositionWatch';
import RecordingCountdown from './RecordingCountdown';
import useVideoRecorder from './useVideoRecorder';
import VideoPlayback from './VideoPlayback';

const MicrophoneDeniedNotice = ({ onOpenSettings }) => {
  const { t } = useTranslation();

  return (
    <Column padding="lg">
      <Notice
        tone="warning"
        icon="microphone-off"
        message={t('capture.video.microphoneDenied')}
      >
        <Button
          variant="link"
          label={t('common.openSettings')}
          onPress={onOpenSettings}
        />
      </Notice>
    </Column>
  );
};

const RecorderModal = ({ title, microphone, onAccept, onClose }) => {
  const { t } = useTranslation();
  const { VideoView } = useDevice().camera;
  const viewfinder = useViewfinder();
  const recorder = useVideoRecorder(usePositionWatch(true).position);
  const { video, isRecording } = recorder;
  const hasAudio = microphone.status === 'granted';
  const { closeSheet, requestClose } = useCloseConfirmation({
    hasUnsavedWork: isRecording || Boolean(video),
    title: t('capture.video.discardTitle'),
    onClose,
  });
  useCaptureCleanup(video?.uri);

  const [acceptVideo, isSaving] = useAsyncAction(async () => {
    await onAccept(video);
    onClose();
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
            <ReviewCover>
              <VideoPlayback uri={video.uri} />
            </ReviewCover>
          )
        }
      >
        {isRecording && (
          <RecordingCountdown startedAtMs={recorder.startedAtMs} />
        )}
        {!isRecording && !hasAudio && (
          <MicrophoneDeniedNotice onOpenSettings={microphone.openSettings} />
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

  useEffect(() => {
    requestMicrophone();
  }, []);

  return (
    microphone.status !== null && (
      <RecorderModal microphone={microphone} {...props} />
    )
  );
};

export default VideoCamera;
