import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

// CameraX rejects a zoom or torch request when a newer one replaces it or the session stops.
// The library's own props would report that through onError, as a failure of the camera.
const ignoreCancelledRequest = () => {};

/** The vision-camera view that the camera and the scanner share. */
const CameraPreview = ({
  output,
  position,
  isActive,
  isTorchOn,
  zoom,
  resizeMode,
  onReady,
  onError,
}) => {
  const cameraRef = useRef(null);
  const [controller, setController] = useState(null);

  useEffect(() => {
    controller?.setZoom(zoom).catch(ignoreCancelledRequest);
  }, [controller, zoom]);

  useEffect(() => {
    if (controller?.device.hasTorch) {
      controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreCancelledRequest);
    }
  }, [controller, isTorchOn]);

  const handleStarted = () => {
    const startedController = cameraRef.current?.controller;
    if (startedController) {
      setController(startedController);
      onReady({
        hasTorch: startedController.device.hasTorch,
        maxZoom: startedController.maxZoom,
      });
    }
  };

  return (
    <Camera
      ref={cameraRef}
      device={position}
      outputs={[output]}
      isActive={isActive}
      // Text in a picture from the front camera must stay readable.
      mirrorMode="off"
      resizeMode={resizeMode}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setController(null)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default CameraPreview;
