import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useIsInForeground from '../../../hooks/useIsInForeground';

// Beyond this, digital zoom leaves no usable detail.
const MAX_ZOOM = 8;
const INITIAL_STATE = {
  capabilities: null,
  hasFailed: false,
  isTorchOn: false,
  zoom: 1,
};

/** The state of one Viewfinder. `torchAction` holds the props of the torch's IconButton. */
const useViewfinder = () => {
  const { t } = useTranslation();
  const isInForeground = useIsInForeground();
  const [state, setState] = useState({ ...INITIAL_STATE, position: 'back' });
  const { capabilities, hasFailed, isTorchOn, position } = state;
  const maxZoom = Math.min(capabilities?.maxZoom ?? 1, MAX_ZOOM);

  const updateState = changes =>
    setState(current => ({ ...current, ...changes }));

  const torchAction = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-off',
    color: isTorchOn ? 'warning' : 'text',
    label: t('capture.torch'),
    role: 'switch',
    'aria-checked': isTorchOn,
    onPress: () => updateState({ isTorchOn: !isTorchOn }),
  };

  return {
    ...state,
    isInForeground,
    isReady: capabilities !== null && !hasFailed,
    maxZoom,
    torchAction: capabilities?.hasTorch ? torchAction : null,
    setZoom: zoom =>
      updateState({ zoom: Math.min(Math.max(zoom, 1), maxZoom) }),
    flipCamera: () =>
      updateState({
        ...INITIAL_STATE,
        position: position === 'back' ? 'front' : 'back',
      }),
    restartCamera: () => updateState(INITIAL_STATE),
    handleReady: value => updateState({ capabilities: value }),
    handleError: () => updateState({ ...INITIAL_STATE, hasFailed: true }),
  };
};

export default useViewfinder;
