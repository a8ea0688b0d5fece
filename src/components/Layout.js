import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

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
  const { spacing } = useTheme();
  const layout = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };

  return <View style={[layout, fill && styles.fill, style]} {...props} />;
};

export const Row = ({ align = 'center', wrap, style, ...props }) => (
  <Column
    align={align}
    style={[styles.row, wrap && styles.wrap, style]}
    {...props}
  />
);
