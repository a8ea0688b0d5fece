import { useRef, useState } from 'react';
import { showErrorToast } from '../../components/Toast';
import { MAX_VIDEO_SECONDS } from '../../domain/forms/fieldRules/media';
import { MAX_MEDIA_BYTES, MEBIBYTE } from '../../domain/media';
import useAsyncAction from '../../hooks/useAsyncAction';

// Below the upload limit, because a recorder overshoots while it closes the file.
const MAX_RECORDING_BYTES = MAX_MEDIA_BYTES.video - 5 * MEBIBYTE;

/**
 * Records through the VideoView that gets `cameraRef`. `startedAtMs` is set during a recording,
 * and `video` after it, with its `uri`, its details and the `position` at its start.
 */
const useVideoRecorder = position => {
  const cameraRef = useRef(null);
  const [{ startedAtMs, stopRecorder, video }, setState] = useState({});

  const handleError = () => {
    setState({});
    showErrorToast('recording_failed');
  };

  const startRecording = async () => {
    let startMs = Date.now();
    const handleFinish = uri => {
      const elapsedSeconds = Math.round((Date.now() - startMs) / 1000);
      setState({
        video: {
          ...position,
          uri,
          contentType: 'video/mp4',
          captureSource: 'camera',
          capturedAt: new Date(startMs).toISOString(),
          durationSeconds: Math.min(
            Math.max(elapsedSeconds, 1),
            MAX_VIDEO_SECONDS,
          ),
        },
      });
    };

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
