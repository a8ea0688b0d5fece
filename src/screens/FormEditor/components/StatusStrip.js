import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { makeStyles } from '../../../theme';

/** One line of status under the tabs. `action` holds the props of a link Button. */
const StatusStrip = ({ icon, message, color = 'textMuted', action }) => {
  const styles = useStyles();

  return (
    <Row gap="sm" style={styles.strip}>
      <Icon name={icon} size={18} color={color} />
      <Column fill>
        <Text
          variant="caption"
          color={color}
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
        >
          {message}
        </Text>
      </Column>
      <Button variant="link" {...action} />
    </Row>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  strip: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default StatusStrip;
