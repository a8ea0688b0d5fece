import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../i18n/format';
import { makeStyles } from '../../../theme';
import { Row } from '../../Layout';
import Text from '../../Text';
import Touchable from '../../Touchable';

const ZOOM_PRESETS = [1, 2, 4];

/** The selected preset shows the exact zoom that a pinch has set. */
const ZoomButtons = ({ viewfinder: { zoom, maxZoom, setZoom } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const presets = ZOOM_PRESETS.filter(preset => preset <= maxZoom);
  const selectedPreset = presets.findLast(preset => preset <= zoom);

  if (presets.length < 2) {
    return null;
  }
  return (
    <Row role="radiogroup" aria-label={t('capture.zoom')} style={styles.group}>
      {presets.map(preset => {
        const isSelected = preset === selectedPreset;
        const factor = isSelected ? Math.round(zoom * 10) / 10 : preset;
        return (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setZoom(preset)}
            style={[styles.button, isSelected && styles.selectedButton]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'warning' : 'text'}
              allowFontScaling={false}
            >
              {t('capture.zoomFactor', { factor: formatNumber(factor) })}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  group: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: spacing.xs,
    borderRadius: radii.round,
    borderColor: colors.surface,
  },
  selectedButton: { backgroundColor: colors.inverseSurface },
}));

export default ZoomButtons;
