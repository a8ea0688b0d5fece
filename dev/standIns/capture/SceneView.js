import { useEffect, useEffectEvent } from 'react';
import { getSimulation } from '../simulation';
import { fillRectangle } from './canvas';

// Scenes are drawn in this coordinate space.
const SCENE_WIDTH = 900;
const SCENE_HEIGHT = 1200;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' };

const drawFrame = (canvas, { drawScene, zoom, isTorchOn }) => {
  const { width, height } = canvas;
  const context = canvas.getContext('2d');
  const scale = (zoom * height) / SCENE_HEIGHT;

  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.translate(-SCENE_WIDTH / 2, -SCENE_HEIGHT / 2);
  drawScene(context);
  context.resetTransform();

  const centre = [width / 2, height / 2];
  const lighting = context.createRadialGradient(
    ...centre,
    0,
    ...centre,
    height * 0.7,
  );
  lighting.addColorStop(0, isTorchOn ? '#FFF8E066' : '#FFF8E00D');
  lighting.addColorStop(0.55, '#0000');
  lighting.addColorStop(1, '#0007');
  fillRectangle(context, lighting, [0, 0, width, height]);
};

/** A drawn picture in place of a camera's. The simulation's `isCameraBusy` makes it fail to start. */
const SceneView = ({
  canvasRef,
  size,
  objectFit = 'contain',
  position,
  onReady,
  onError,
  ...frameOptions
}) => {
  const reportStart = useEffectEvent(() =>
    getSimulation().isCameraBusy
      ? onError(new Error('simulation has isCameraBusy=true'))
      : onReady({ hasTorch: position === 'back', maxZoom: 8 }),
  );

  useEffect(() => {
    reportStart();
  }, []);
  useEffect(() => drawFrame(canvasRef.current, frameOptions));

  return (
    <canvas ref={canvasRef} {...size} style={{ ...CANVAS_STYLE, objectFit }} />
  );
};

export default SceneView;
