import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import LabelledInput from '../../components/inputs/LabelledInput';
import TextInput from '../../components/inputs/TextInput';
import { Column } from '../../components/Layout';
import { isDot } from '../../components/media/drawing/strokes';
import useDrawing from '../../components/media/drawing/useDrawing';
import FullScreenModal from '../../components/media/FullScreenModal';
import useCloseConfirmation from '../../components/media/useCloseConfirmation';
import BottomBar from '../../components/screen/BottomBar';
import Screen from '../../components/screen/Screen';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { useDevice } from '../../device/DeviceContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { MAX_ITEM_TEXT_LENGTH, parseItemText } from '../common/itemText';
import SignatureCanvas from './SignatureCanvas';

const SIGNATURE_PIXEL_SIZE = { width: 750, height: 300 };

/** `onSave({ uri, signerName })` stores the signature. The pad closes once that has succeeded. */
const SignaturePad = ({ field, initialName = '', onSave, onClose }) => {
  const { t } = useTranslation();
  const { viewCapture } = useDevice();
  const drawing = useDrawing();
  const exportRef = useRef(null);
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const signerName = parseItemText(name);
  const isNameMissing = hasSubmitted && !signerName;

  const [saveSignature, isSaving] = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (signerName) {
      const uri = await viewCapture.captureView(
        exportRef,
        SIGNATURE_PIXEL_SIZE,
      );
      await onSave({ uri, signerName });
      onClose();
    }
  });

  const { closeSheet, requestClose } = useCloseConfirmation({
    hasUnsavedWork: !drawing.isEmpty || name !== initialName,
    isSaving,
    title: t('capture.signature.discardTitle'),
    onClose,
  });

  return (
    <FullScreenModal label={field.label} onClose={requestClose}>
      <Screen
        title={field.label}
        onClose={requestClose}
        action={{
          icon: 'undo',
          label: t('common.undo'),
          disabled: drawing.isEmpty,
          onPress: drawing.undoStroke,
        }}
      >
        <Column fill gap="lg" padding="lg">
          <LabelledInput
            label={t('capture.signature.name')}
            error={isNameMissing && t('capture.signature.nameMissing')}
          >
            <TextInput
              label={t('capture.signature.name')}
              icon="account-outline"
              value={name}
              hasError={isNameMissing}
              maxLength={MAX_ITEM_TEXT_LENGTH}
              autoCapitalize="words"
              autoCorrect={false}
              textContentType="none"
              importantForAutofill="no"
              enterKeyHint="done"
              onChangeText={setName}
            />
          </LabelledInput>
          <SignatureCanvas drawing={drawing} exportRef={exportRef} />
        </Column>
        <BottomBar>
          <Button
            variant="outline"
            label={t('common.clear')}
            disabled={drawing.isEmpty}
            onPress={drawing.clearStrokes}
          />
          <Button
            icon="check"
            label={t('capture.signature.save')}
            disabled={drawing.strokes.every(isDot)}
            isBusy={isSaving}
            onPress={saveSignature}
          />
        </BottomBar>
      </Screen>
      <ConfirmSheet sheet={closeSheet} />
    </FullScreenModal>
  );
};

export default SignaturePad;
