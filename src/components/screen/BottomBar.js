import { Children } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import { Row } from '../Layout';

/** A screen's main buttons. The last one, the primary action, gets most of the width. */
const BottomBar = ({ leading, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const buttons = Children.toArray(children);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row wrap gap="sm" align="stretch" style={styles.row}>
        {leading}
        {buttons.map((button, index) => (
          <View
            key={button.key}
            style={
              index === buttons.length - 1 ? styles.primary : styles.secondary
            }
          >
            {button}
          </View>
        ))}
      </Row>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  primary: { flexGrow: 5, flexShrink: 1 },
  secondary: { flexGrow: 1, flexShrink: 1 },
}));

export default BottomBar;
