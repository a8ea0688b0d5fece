import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle } from 'react';
import {
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import CameraPreview from './CameraPreview';
import { convertUriToPath } from './files';

// A minute takes about 30 MB.
const VIDEO_BITS_PER_SECOND = 4000000;

const PhotoView = ({ ref, ...props }) => {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { filePath } = await output.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return `file://${filePath}`;
    },
  }));

  return <CameraPreview output={output} resizeMode="contain" {...props} />;
};

const VideoView = ({ ref, hasAudio, ...props }) => {
  const output = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: hasAudio,
    fileType: 'mp4',
  });

  useImperativeHandle(ref, () => ({
    startRecording: async ({ maxSeconds, maxBytes, onFinish, onError }) => {
      const recorder = await output.createRecorder({
        maxDuration: maxSeconds,
        maxFileSize: maxBytes,
      });
      await recorder.startRecording(
        filePath => onFinish(`file://${filePath}`),
        onError,
      );

      return async () => {
        if (recorder.isRecording) {
          await recorder.stopRecording();
        }
      };
    },
  }));

  // A new output has a new controller, which CameraPreview reads only when it starts.
  return (
    <CameraPreview
      key={hasAudio}
      output={output}
      resizeMode="contain"
      {...props}
    />
  );
};

/** A file that has been moved away is not an error. */
const removeCapture = async uri => {
  const path = convertUriToPath(uri);
  if (await exists(path)) {
    await unlink(path);
  }
};

/**
 * Both views fill their parent. Their props are `position` (back or front; remount the view to
 * change it), `isActive`, `isTorchOn`, `zoom`, `onReady({ hasTorch, maxZoom })` and `onError`.
 * - PhotoView's ref has `takePhoto()`, which resolves to the URI of a temporary JPEG.
 * - VideoView's ref has `startRecording(options)`, which resolves to the function that stops it.
 *   `onFinish` receives the URI of a temporary MP4, also when a limit ends the recording.
 */
export default { PhotoView, VideoView, removeCapture };
