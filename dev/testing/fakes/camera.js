import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** Reports a started camera once, as the native views do. */
export const useFakeCameraStart = ({ position, onReady }) => {
  const reportReady = useEffectEvent(() =>
    onReady({ hasTorch: position === 'back', maxZoom: 8 }),
  );

  useEffect(() => {
    reportReady();
  }, []);
};

/** `viewProps` holds the props of the view that rendered last. */
export const createFakeCamera = files => {
  const startRecording = async ({ maxSeconds, onFinish }) => {
    const stopRecording = async () => {
      clearTimeout(limitTimer);
      onFinish(files.createTemporaryFile());
    };
    const limitTimer = setTimeout(stopRecording, maxSeconds * 1000);
    return stopRecording;
  };

  const CameraView = ({ ref, ...props }) => {
    fake.viewProps = props;
    useFakeCameraStart(props);
    useImperativeHandle(ref, () => ({
      takePhoto: fake.takePhoto,
      startRecording,
    }));
    return null;
  };

  const fake = {
    PhotoView: CameraView,
    VideoView: CameraView,
    takePhoto: jest.fn(async () => files.createTemporaryFile()),
    removeCapture: jest.fn(async () => {}),
    viewProps: null,
  };
  return fake;
};
