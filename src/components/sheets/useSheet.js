import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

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
          .forEach(resolve => requestAnimationFrame(() => resolve()));
      },
    }),
    [],
  );

  return useMemo(() => ({ ...state, ...controls }), [state, controls]);
};

export default useSheet;
