import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

const useLayoutStyles = makeStyles(
  ({ spacing }, gap, padding, align, justify) => ({
    layout: {
      gap: spacing[gap],
      padding: spacing[padding],
      alignItems: align,
      justifyContent: justify,
    },
  }),
);

/** `gap` and `padding` are keys of theme.spacing. `fill` takes the parent's remaining space. */
export const Column = ({
  gap,
  padding,
  fill,
  align,
  justify,
  style,
  ...props
}) => {
  const { layout } = useLayoutStyles(gap, padding, align, justify);

  return <View style={[layout, fill && styles.fill, style]} {...props} />;
};

export const Row = ({ align = 'center', wrap, style, ...props }) => (
  <Column
    align={align}
    style={[styles.row, wrap && styles.wrap, style]}
    {...props}
  />
);
