import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../../device/DeviceContext';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { prepareLogo } from '../../../sync/branding';

/** `onPicked` receives the prepared Logo. It is not called after a failure or a cancellation. */
const useLogoPicker = onPicked => {
  const dispatch = useDispatch();
  const { gallery, documentPicker } = useDevice();
  const [error, setError] = useState(null);

  const [pickLogo, isPreparing] = useAsyncAction(
    async pickFiles => {
      const [file] = await pickFiles();
      if (file) {
        setError(null);
        onPicked(await dispatch(prepareLogo(file)));
      }
    },
    { onError: setError },
  );

  return {
    pickFromGallery: () =>
      pickLogo(() => gallery.pickPhotos({ keepsTransparency: true })),
    pickFromFiles: () => pickLogo(() => documentPicker.pickDocuments()),
    isPreparing,
    error,
  };
};

export default useLogoPicker;
