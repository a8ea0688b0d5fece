import { useEffect, useRef, useState } from 'react';
import {
  fitCamera,
  getVisibleRegion,
  panCamera,
  zoomCamera,
} from './projection';

const REPORT_DELAY_MS = 150;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** Follows `region` until the user drags, scrolls or double-clicks, and reports where they stop. */
const useCamera = ({ region, size, onRegionChange }) => {
  const [movement, setMovement] = useState(null);
  const dragStart = useRef(null);
  const reportTimeout = useRef(null);
  const camera =
    movement?.region === region ? movement.camera : fitCamera(region, size);

  useEffect(() => () => clearTimeout(reportTimeout.current), []);

  const moveCamera = nextCamera => {
    setMovement({ region, camera: nextCamera });
    clearTimeout(reportTimeout.current);
    reportTimeout.current = setTimeout(
      () => onRegionChange?.(getVisibleRegion(nextCamera, size)),
      REPORT_DELAY_MS,
    );
  };

  const gestureHandlers = {
    onPointerDown: ({ clientX, clientY }) => {
      dragStart.current = { clientX, clientY, camera };
    },
    onPointerMove: ({ buttons, clientX, clientY }) => {
      const start = dragStart.current;
      if (buttons === 0) {
        dragStart.current = null;
      } else if (start) {
        moveCamera(
          panCamera(
            start.camera,
            clientX - start.clientX,
            clientY - start.clientY,
          ),
        );
      }
    },
    onWheel: ({ deltaY }) =>
      moveCamera(
        zoomCamera(camera, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)),
      ),
    onDoubleClick: () => moveCamera(zoomCamera(camera, 2)),
  };

  return { camera, gestureHandlers };
};

export default useCamera;
