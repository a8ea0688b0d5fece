import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import CameraPreview from './CameraPreview';

// The library creates a new output whenever this array's identity changes.
const BARCODE_FORMATS = ['all-formats'];

/** Takes the props of the camera's views. It calls `onScan(text)` for each frame with a code. */
const ScannerView = ({ onScan, onError, ...props }) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      const barcode = barcodes.find(({ rawValue }) => rawValue);
      if (barcode) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });

  return (
    <CameraPreview
      output={output}
      resizeMode="cover"
      onError={onError}
      {...props}
    />
  );
};

export default { ScannerView };
