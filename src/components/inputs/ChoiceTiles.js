import { makeStyles } from '../../theme';
import Icon from '../Icon';
import { Row } from '../Layout';
import Text from '../Text';
import Touchable from '../Touchable';

/** Picks one option id from a row of equal tiles. Each option is `{ id, label, icon }`. */
const ChoiceTiles = ({ label, options, value, onChange }) => {
  const styles = useStyles();

  const renderTile = option => {
    const isSelected = option.id === value;
    const color = isSelected ? 'onPrimary' : 'text';

    return (
      <Touchable
        key={option.id}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.id)}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <Icon
          name={option.icon}
          size={28}
          color={isSelected ? color : 'accent'}
        />
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
          {option.label}
        </Text>
      </Touchable>
    );
  };

  return (
    <Row role="radiogroup" aria-label={label} gap="sm">
      {options.map(renderTile)}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

export default ChoiceTiles;
