import { useState } from 'react';
import useAsyncAction from '../../hooks/useAsyncAction';
import usePermission from '../../hooks/usePermission';

/** `openCamera` sets `isOpen` if `prepareCapture()` resolves to true and the camera is permitted. */
const useCameraAccess = prepareCapture => {
  const { status, requestPermission, openSettings } = usePermission('camera');
  const [isOpen, setIsOpen] = useState(false);

  const [openCamera] = useAsyncAction(async () => {
    if (await prepareCapture()) {
      setIsOpen((await requestPermission()) === 'granted');
    }
  });

  return {
    isOpen,
    isDenied: status === 'denied',
    openCamera,
    closeCamera: () => setIsOpen(false),
    openSettings,
  };
};

export default useCameraAccess;
