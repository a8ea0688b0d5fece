import { makeStyles, useTheme } from '../theme';
import Icon from './Icon';
import { Row } from './Layout';
import Text from './Text';

/** A status pill. `tone` is accent, success, warning, error or textMuted. */
const Tag = ({ label, icon, tone = 'textMuted' }) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text
        variant="tag"
        color={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
};

const useStyles = makeStyles(({ radii, spacing }) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
}));

export default Tag;
