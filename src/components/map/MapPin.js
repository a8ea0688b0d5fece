import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { WHITE } from '../../theme/tokens';
import Icon from '../Icon';

/** A marker's content: a dot for a position, or with `icon` a badge for a place. */
const MapPin = ({ icon }) => {
  const styles = useStyles();

  return (
    <View style={[styles.pin, icon ? styles.badge : styles.dot]}>
      {icon && <Icon name={icon} size={16} color="onSecondary" />}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: WHITE,
    borderRadius: radii.round,
  },
  dot: { width: 24, height: 24, backgroundColor: colors.accent },
  badge: { width: 32, height: 32, backgroundColor: colors.secondary },
}));

export default MapPin;
