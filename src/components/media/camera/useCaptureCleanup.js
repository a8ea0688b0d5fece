import { useEffect } from 'react';
import { useDevice } from '../../../device/DeviceContext';

// The system empties the temporary directory itself, so a file that stays does no harm.
const ignoreRemovalError = () => {};

/** Removes the camera's temporary file at `uri`, if any, once its review is over. */
const useCaptureCleanup = uri => {
  const { camera } = useDevice();

  useEffect(
    () => () => {
      if (uri) {
        camera.removeCapture(uri).catch(ignoreRemovalError);
      }
    },
    [camera, uri],
  );
};

export default useCaptureCleanup;
