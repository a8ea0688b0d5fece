import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import Icon from './Icon';

/** An icon on a tinted circle. `tone` is accent, success, warning, error or textMuted. */
const IconBadge = ({ icon, tone = 'accent', size = 44, children }) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {children ?? (
        <Icon name={icon} color={tone} size={Math.round(size * 0.52)} />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ radii }) => ({
  circle: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default IconBadge;
