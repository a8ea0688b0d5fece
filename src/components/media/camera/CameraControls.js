import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../theme';
import { RECORDING_COLOR } from '../../../theme/drawingColors';
import Button from '../../Button';
import IconButton from '../../IconButton';
import { Column, Row } from '../../Layout';
import Touchable from '../../Touchable';

/** Flip, the shutter and `trailing`. `shape` is photo, record or stop. */
export const ShutterControls = ({
  viewfinder,
  shape,
  label,
  isBusy,
  onPress,
  trailing,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRecording = shape === 'stop';

  return (
    <Row gap="sm" style={styles.bar}>
      <Column fill align="center">
        {!isRecording && (
          <IconButton
            icon="camera-flip-outline"
            color="text"
            label={t('capture.flip')}
            disabled={isBusy}
            onPress={viewfinder.flipCamera}
            style={styles.flip}
          />
        )}
      </Column>
      <Touchable
        aria-label={label}
        disabled={isBusy || !(viewfinder.isReady || isRecording)}
        onPress={() => onPress()}
        style={styles.shutter}
      >
        <View style={[styles.photo, styles[shape]]} />
      </Touchable>
      <Column fill align="center">
        {trailing}
      </Column>
    </Row>
  );
};

export const ReviewControls = ({
  acceptLabel,
  isSaving,
  onRetake,
  onAccept,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row wrap gap="md" style={styles.bar}>
      <Button
        variant="outline"
        label={t('capture.retake')}
        disabled={isSaving}
        onPress={onRetake}
        style={styles.reviewButton}
      />
      <Button
        icon="check"
        label={acceptLabel}
        isBusy={isSaving}
        onPress={onAccept}
        style={styles.reviewButton}
      />
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  // Both bars have one height, so the picture does not move between them.
  bar: { minHeight: 116, alignContent: 'center', padding: spacing.lg },
  flip: { borderRadius: radii.round, backgroundColor: colors.border },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.round,
    borderColor: colors.text,
  },
  photo: {
    width: 60,
    height: 60,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  record: { backgroundColor: RECORDING_COLOR },
  stop: {
    width: 32,
    height: 32,
    borderRadius: radii.small,
    backgroundColor: RECORDING_COLOR,
  },
  reviewButton: { flexGrow: 1 },
}));
