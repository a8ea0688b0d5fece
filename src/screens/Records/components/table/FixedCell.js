import { Animated } from 'react-native';
import { makeStyles } from '../../../../theme';

/** A cell of the first column. Its margin stands in for the columns that are not mounted. */
const FixedCell = ({ grid, style, children }) => {
  const styles = useStyles();
  const layout = { width: grid.fixedWidth, marginRight: grid.skippedWidth };

  return (
    <Animated.View style={[styles.cell, layout, grid.fixedStyle, style]}>
      {children}
    </Animated.View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    zIndex: 1,
    justifyContent: 'center',
    borderRightWidth: 2,
    borderColor: colors.border,
  },
}));

export default FixedCell;
