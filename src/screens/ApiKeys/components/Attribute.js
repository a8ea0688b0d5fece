import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { makeStyles } from '../../../theme';

/** A row of a DividedCard: `label` above `text`, or above `children`. */
const Attribute = ({ label, text, trailing, children }) => {
  const styles = useStyles();

  return (
    <Row style={[styles.row, trailing && styles.withTrailing]}>
      <Column fill gap="xs">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {children ?? (
          <Text selectable variant="value">
            {text}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  withTrailing: { paddingEnd: spacing.xs },
}));

export default Attribute;
