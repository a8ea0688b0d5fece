import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import Button from './Button';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

const FloatingButton = props => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Button
      icon="plus"
      style={[styles.button, { marginBottom: insets.bottom }]}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ floatingShadow, radii, spacing }) => ({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    boxShadow: floatingShadow,
  },
}));

export default FloatingButton;
