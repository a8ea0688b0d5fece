import { View } from 'react-native';
import { makeStyles } from '../theme';
import Icon from './Icon';
import IconBadge from './IconBadge';
import { Column } from './Layout';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A badge, a title and a subtitle. `leading` replaces the badge, `children` go under the
 * subtitle, and `trailing` replaces the chevron of a row with `onPress`.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing === undefined;

  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, style]}
      {...props}
    >
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <Column fill>
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {hasChevron ? <Icon name="chevron-right" color="textMuted" /> : trailing}
    </Container>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));

export default ListRow;
