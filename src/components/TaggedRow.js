import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../theme';
import { Row } from './Layout';

/** Puts `tag` beside its children, or under them when they would be too narrow to read. */
const TaggedRow = ({ tag, align, minTextWidth = 150, children }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  if (!tag) {
    return children;
  }
  return (
    <Row wrap align={align} style={styles.row}>
      <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
        {children}
      </View>
      {tag}
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { columnGap: spacing.sm, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
}));

export default TaggedRow;
