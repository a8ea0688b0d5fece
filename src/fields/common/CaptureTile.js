import { ActivityIndicator } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { makeStyles, useTheme } from '../../theme';

/** A tinted button that starts a capture. It shares a Row equally, or with `isSquare` fills a grid cell. */
const CaptureTile = ({
  icon,
  label,
  isBusy = false,
  isSquare,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.tile, isSquare ? styles.square : styles.wide]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} color="accent" />
      )}
      <Text
        variant={isSquare ? 'tag' : 'captionStrong'}
        color="accent"
        align="center"
        maxFontSizeMultiplier={isSquare ? 1.15 : 2}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    borderRadius: radii.input,
    backgroundColor: colors.accentTint,
  },
  square: { aspectRatio: 1 },
  wide: { flex: 1, minHeight: 76, padding: spacing.sm },
}));

export default CaptureTile;
