import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectivitySlice';
import { makeStyles } from '../../theme';
import Icon from '../Icon';
import { Row } from '../Layout';
import Text from '../Text';

/** Shows `message` under the header while the phone is offline. */
const OfflineBanner = ({ message }) => {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);

  if (isOnline) {
    return null;
  }
  return (
    <Row gap="sm" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="onInverseSurface" />
      <Text
        variant="caption"
        color="onInverseSurface"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </Text>
    </Row>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1 },
}));

export default OfflineBanner;
