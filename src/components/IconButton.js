import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'textMuted',
  size,
  isBusy = false,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={size} />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default IconButton;
