import { View } from 'react-native';
import { makeStyles } from '../../theme';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** An on/off setting whose whole row is the touch target. Other props go to ListRow. */
const SwitchRow = ({ value, onChange, ...props }) => {
  const styles = useStyles();

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={[styles.thumb, value && styles.activeThumb]}>
            {value && <Icon name="check" size={16} color="primary" />}
          </View>
        </View>
      }
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));

export default SwitchRow;
