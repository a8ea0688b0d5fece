import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { makeStyles } from '../../../theme';
import { getTextColorOn } from '../../../theme/contrast';

/** `swatches` maps a colour's name to its hex code. */
const SwatchList = ({ label, swatches, value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    >
      {Object.entries(swatches).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`branding.colorNames.${name}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && (
              <Icon name="check" style={{ color: getTextColorOn(color) }} />
            )}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const useStyles = makeStyles(({ colors, mode, radii, sizes, spacing }) => ({
  list: { paddingHorizontal: spacing.md },
  target: { width: sizes.control, height: sizes.control, padding: spacing.xs },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    // Navy and black need an outline on a dark card.
    borderColor: mode === 'dark' ? colors.inputBorder : colors.border,
    borderRadius: radii.round,
  },
}));

export default SwatchList;
