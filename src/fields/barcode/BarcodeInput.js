import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../components/Button';
import TaggedRow from '../../components/TaggedRow';
import CameraDeniedNotice from '../common/CameraDeniedNotice';
import TypedInput from '../common/TypedInput';
import useCameraAccess from '../common/useCameraAccess';
import { useFormContext } from '../FormContext';
import ScannerModal from './ScannerModal';

// Android opens no keyboard until the scanner's window has given the focus back.
const FOCUS_DELAY_MS = 250;
const MIN_INPUT_WIDTH = 130;

const BarcodeInput = props => {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess(useFormContext().saveNow);
  const inputRef = useRef(null);
  const [isManualEntry, setIsManualEntry] = useState(false);
  const { field, onChange, onBlur } = props;

  useEffect(() => {
    if (!isManualEntry) {
      return undefined;
    }
    const timeout = setTimeout(() => inputRef.current.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isManualEntry]);

  const openScanner = () => {
    Keyboard.dismiss();
    setIsManualEntry(false);
    cameraAccess.openCamera();
  };

  const acceptCode = code => {
    cameraAccess.closeCamera();
    onChange(code);
    onBlur();
  };

  const startManualEntry = () => {
    cameraAccess.closeCamera();
    setIsManualEntry(true);
  };

  return (
    <>
      <TaggedRow
        minTextWidth={MIN_INPUT_WIDTH}
        tag={
          <Button
            variant="outline"
            icon="barcode-scan"
            label={t('capture.barcode.scan')}
            onPress={openScanner}
          />
        }
      >
        <TypedInput
          {...props}
          inputProps={{
            ref: inputRef,
            placeholder: t('capture.barcode.placeholder'),
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
        />
      </TaggedRow>
      <CameraDeniedNotice access={cameraAccess} />
      {cameraAccess.isOpen && (
        <ScannerModal
          title={field.label}
          onScan={acceptCode}
          onManualEntry={startManualEntry}
          onClose={cameraAccess.closeCamera}
        />
      )}
    </>
  );
};

export default BarcodeInput;
