import { useEffect } from 'react';
import { useDevice } from '../../../device/DeviceContext';

// The system empties the temporary directory itself, so a file that stays does no harm.
const ignoreRemovalError = () => {};

export const discardCapture = (camera, uri) =>
  camera.removeCapture(uri).catch(ignoreRemovalError);

/** Removes the camera's temporary file at `uri`, if any, once its review is over. */
const useCaptureCleanup = uri => {
  const { camera } = useDevice();

  useEffect(
    () => () => {
      if (uri) {
        discardCapture(camera, uri);
      }
    },
    [camera, uri],
  );
};

export default useCaptureCleanup;
