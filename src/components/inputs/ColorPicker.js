import { useTranslation } from 'react-i18next';
import Picker, { HueSlider, Panel1, Preview } from 'reanimated-color-picker';
import { makeStyles, useTheme } from '../../theme';

/** A shade panel and a hue slider. `onChange` receives `#RRGGBB` at the end of each drag. */
const ColorPicker = ({ initialColor, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();

  return (
    <Picker
      value={initialColor}
      onCompleteJS={({ hex }) => onChange(hex.toUpperCase())}
      boundedThumb
      sliderThickness={sizes.touchTarget}
      colorAnnouncementFormat="hex"
      style={styles.picker}
    >
      <Preview hideText style={styles.preview} />
      <Panel1
        accessibilityLabel={t('branding.color.shade')}
        style={styles.panel}
      />
      <HueSlider
        accessibilityLabel={t('branding.color.hue')}
        style={styles.slider}
      />
    </Picker>
  );
};

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  picker: { gap: spacing.md },
  preview: { height: sizes.touchTarget, borderRadius: radii.input },
  panel: { height: 200, borderRadius: radii.card },
  slider: { borderRadius: radii.sheet },
}));

export default ColorPicker;
