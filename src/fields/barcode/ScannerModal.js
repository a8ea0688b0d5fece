import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Button from '../../components/Button';
import { Column } from '../../components/Layout';
import useViewfinder from '../../components/media/camera/useViewfinder';
import Viewfinder from '../../components/media/camera/Viewfinder';
import DarkModal from '../../components/media/DarkModal';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { sanitizeText } from '../../domain/text';
import { useTheme } from '../../theme';

const CORNERS_PATH =
  'M3 44V21Q3 3 21 3H44 M236 3H259Q277 3 277 21V44 M277 156V179Q277 197 259 197H236 M44 197H21Q3 197 3 179V156';

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

const ScanFrame = () => (
  <View style={[StyleSheet.absoluteFill, styles.frame]}>
    <Svg width={280} height={200}>
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={useTheme().colors.text}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);

/** Calls `onScan` once, with the first code that the camera reads. */
const ScannerModal = ({ title, onScan, onManualEntry, onClose }) => {
  const { t } = useTranslation();
  const { ScannerView } = useDevice().scanner;
  const viewfinder = useViewfinder();
  const hasScannedRef = useRef(false);

  const handleScan = text => {
    const code = sanitizeText(text);
    if (code && !hasScannedRef.current) {
      hasScannedRef.current = true;
      onScan(code);
    }
  };

  return (
    <DarkModal title={title} action={viewfinder.torchAction} onClose={onClose}>
      <Viewfinder
        viewfinder={viewfinder}
        CameraView={ScannerView}
        cameraProps={{ onScan: handleScan }}
      >
        <ScanFrame />
      </Viewfinder>
      <Column gap="md" padding="lg">
        <Text color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          {t('capture.barcode.hint')}
        </Text>
        <Button
          variant="outline"
          icon="keyboard-outline"
          label={t('capture.barcode.manualEntry')}
          onPress={onManualEntry}
        />
      </Column>
    </DarkModal>
  );
};

export default ScannerModal;
