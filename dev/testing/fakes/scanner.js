import { useFakeCameraStart } from './camera';

/** Reads nothing until a test calls `emitScan`. */
export const createFakeScanner = () => {
  let viewProps = null;

  const ScannerView = props => {
    viewProps = props;
    useFakeCameraStart(props);
    return null;
  };

  return { ScannerView, emitScan: text => viewProps.onScan(text) };
};
