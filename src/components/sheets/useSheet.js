import { useMemo, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// UIKit finishes dismissing a modal some frames after its unmount. Closing its parent modal before
// then dismisses only the sheet, and leaves the parent on screen without any content to close it.
const DISMISSAL_DELAY_MS = Platform.OS === 'ios' ? 100 : 0;

/** Controls one Sheet. `open(payload)` makes `payload` available until the sheet has closed. */
const useSheet = () => {
  const [state, setState] = useState({ isOpen: false });
  const ref = useRef(null);
  const closeResolvers = useRef([]);

  const controls = useMemo(
    () => ({
      ref,
      open: payload => {
        Keyboard.dismiss();
        setState({ isOpen: true, payload });
      },
      /** Resolves after the sheet is gone. iOS cannot present another modal before then. */
      close: () =>
        ref.current
          ? new Promise(resolve => {
              closeResolvers.current.push(resolve);
              ref.current.hide();
            })
          : Promise.resolve(),
      handleClosed: () => {
        setState({ isOpen: false });
        closeResolvers.current
          .splice(0)
          .forEach(resolve =>
            requestAnimationFrame(() =>
              setTimeout(resolve, DISMISSAL_DELAY_MS),
            ),
          );
      },
    }),
    [],
  );

  return useMemo(() => ({ ...state, ...controls }), [state, controls]);
};

export default useSheet;
