import { useImperativeHandle, useRef, useState } from 'react';
import { saveCanvas } from './capture/canvas';
import { drawPortraitScene } from './capture/portraitScene';
import SceneView from './capture/SceneView';
import { drawShelfScene } from './capture/shelfScene';

// Larger than a stored photo, so that the preview exercises resizing.
const PHOTO_SIZE = { width: 1620, height: 2160 };
const VIDEO_SIZE = { width: 360, height: 640 };
const FRAME_INTERVAL_MS = 100;
const SCENES = { back: drawShelfScene, front: drawPortraitScene };

const PhotoView = ({ ref, ...props }) => {
  const canvasRef = useRef(null);
  const [photoCount, setPhotoCount] = useState(0);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const uri = await saveCanvas(canvasRef.current, 'image/jpeg');
      setPhotoCount(photoCount + 1);
      return uri;
    },
  }));

  return (
    <SceneView
      canvasRef={canvasRef}
      size={PHOTO_SIZE}
      drawScene={context => SCENES[props.position](context, photoCount)}
      {...props}
    />
  );
};

const VideoView = ({ ref, ...props }) => {
  const canvasRef = useRef(null);
  const [frameIndex, setFrameIndex] = useState(0);

  useImperativeHandle(ref, () => ({
    startRecording: async ({ maxSeconds, onFinish }) => {
      const recorder = new MediaRecorder(canvasRef.current.captureStream(), {
        mimeType: 'video/mp4',
      });
      const frameTimer = setInterval(
        () => setFrameIndex(index => index + 1),
        FRAME_INTERVAL_MS,
      );
      const limitTimer = setTimeout(() => recorder.stop(), maxSeconds * 1000);

      recorder.ondataavailable = ({ data }) => {
        clearInterval(frameTimer);
        clearTimeout(limitTimer);
        onFinish(URL.createObjectURL(data));
      };
      recorder.start();
      return async () => recorder.stop();
    },
  }));

  const drawPanningScene = context => {
    context.translate(Math.sin(frameIndex / 20) * 100, 0);
    SCENES[props.position](context, 0);
  };

  return (
    <SceneView
      canvasRef={canvasRef}
      size={VIDEO_SIZE}
      drawScene={drawPanningScene}
      {...props}
    />
  );
};

const removeCapture = async uri => URL.revokeObjectURL(uri);

export default { PhotoView, VideoView, removeCapture };
