import { useEffect, useRef, useState } from 'react';
import useCaptureCleanup, {
  discardCapture,
} from '../../components/media/camera/useCaptureCleanup';
import { showErrorToast } from '../../components/Toast';
import { useDevice } from '../../device/DeviceContext';
import { MAX_VIDEO_SECONDS } from '../../domain/forms/fieldRules/media';
import { MAX_MEDIA_BYTES, MEBIBYTE } from '../../domain/media';
import useAsyncAction from '../../hooks/useAsyncAction';

// Below the upload limit, because a recorder overshoots while it closes the file.
const MAX_RECORDING_BYTES = MAX_MEDIA_BYTES.video - 5 * MEBIBYTE;

const buildVideo = (uri, startMs) => {
  const elapsedSeconds = Math.round((Date.now() - startMs) / 1000);
  return {
    uri,
    contentType: 'video/mp4',
    captureSource: 'camera',
    capturedAt: new Date(startMs).toISOString(),
    durationSeconds: Math.min(Math.max(elapsedSeconds, 1), MAX_VIDEO_SECONDS),
  };
};

/**
 * Records through the VideoView that gets `cameraRef`. `startedAtMs` is set during a recording,
 * and `video` after it, with its `uri`, its details and the `position` at its start.
 */
const useVideoRecorder = position => {
  const { camera } = useDevice();
  const cameraRef = useRef(null);
  const isMountedRef = useRef(false);
  const [{ startedAtMs, stopRecorder, video }, setState] = useState({});
  useCaptureCleanup(video?.uri);

  // Closing the camera ends a recording, which then reports a file or an error.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const handleError = () => {
    if (isMountedRef.current) {
      setState({});
      showErrorToast('recording_failed');
    }
  };

  const startRecording = async () => {
    let startMs = Date.now();
    const handleFinish = uri =>
      isMountedRef.current
        ? setState({ video: { ...position, ...buildVideo(uri, startMs) } })
        : discardCapture(camera, uri);

    const stopRecording = await cameraRef.current.startRecording({
      maxSeconds: MAX_VIDEO_SECONDS,
      maxBytes: MAX_RECORDING_BYTES,
      onFinish: handleFinish,
      onError: handleError,
    });
    startMs = Date.now();
    setState({ startedAtMs: startMs, stopRecorder: stopRecording });
  };

  const [toggleRecording, isBusy] = useAsyncAction(
    stopRecorder ?? startRecording,
    { onError: handleError },
  );

  return {
    cameraRef,
    startedAtMs,
    isRecording: Boolean(stopRecorder),
    isBusy,
    video,
    toggleRecording,
    discardVideo: () => setState({}),
  };
};

export default useVideoRecorder;
