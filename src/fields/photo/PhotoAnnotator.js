import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import Button from '../../components/Button';
import { Column } from '../../components/Layout';
import DarkModal from '../../components/media/DarkModal';
import DrawingCanvas from '../../components/media/drawing/DrawingCanvas';
import useDrawing from '../../components/media/drawing/useDrawing';
import FittedImage from '../../components/media/FittedImage';
import useCloseConfirmation from '../../components/media/useCloseConfirmation';
import useLayoutSize from '../../components/media/useLayoutSize';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { useDevice } from '../../device/DeviceContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { ANNOTATION_COLORS } from '../../theme/drawingColors';
import AnnotationToolbar from './AnnotationToolbar';

const INITIAL_BRUSH = { tool: 'pen', color: ANNOTATION_COLORS.red, width: 5 };

/**
 * `onSave(overlayUri)` receives only the strokes, as a transparent picture. A capture
 * that included the photo would reduce it to the screen's resolution.
 */
const PhotoAnnotator = ({ uri, onSave, onClose }) => {
  const { t } = useTranslation();
  const { viewCapture } = useDevice();
  const drawing = useDrawing();
  const canvasRef = useRef(null);
  const [brush, setBrush] = useState(INITIAL_BRUSH);
  const [containerSize, handleContainerLayout] = useLayoutSize();
  const [imageSize, handleImageLayout] = useLayoutSize();

  const [saveDrawing, isSaving] = useAsyncAction(async () => {
    const overlayUri = await viewCapture.captureView(canvasRef, {
      width: PixelRatio.getPixelSizeForLayoutSize(imageSize.width),
      height: PixelRatio.getPixelSizeForLayoutSize(imageSize.height),
    });
    await onSave(overlayUri);
    onClose();
  });

  const { closeSheet, requestClose } = useCloseConfirmation({
    hasUnsavedWork: !drawing.isEmpty,
    isSaving,
    title: t('capture.annotation.discardTitle'),
    onClose,
  });

  return (
    <DarkModal
      title={t('capture.annotation.title')}
      onClose={requestClose}
      action={{
        icon: 'undo',
        label: t('common.undo'),
        disabled: drawing.isEmpty,
        onPress: drawing.undoStroke,
      }}
    >
      <Column
        fill
        align="center"
        justify="center"
        onLayout={handleContainerLayout}
      >
        {containerSize && (
          <FittedImage
            uri={uri}
            containerSize={containerSize}
            onLayout={handleImageLayout}
          >
            <DrawingCanvas
              ref={canvasRef}
              label={t('capture.annotation.area')}
              drawing={drawing}
              brush={brush}
            />
          </FittedImage>
        )}
      </Column>
      <Column gap="md" padding="lg">
        <AnnotationToolbar brush={brush} onChange={setBrush} />
        <Button
          icon="check"
          label={t('capture.annotation.save')}
          disabled={drawing.isEmpty}
          isBusy={isSaving}
          onPress={saveDrawing}
        />
      </Column>
      <ConfirmSheet sheet={closeSheet} />
    </DarkModal>
  );
};

export default PhotoAnnotator;
