import { View } from 'react-native';
import useIsTextLarge from '../hooks/useIsTextLarge';
import { makeStyles } from '../theme';
import Icon from './Icon';
import IconBadge from './IconBadge';
import { Column } from './Layout';
import TaggedRow from './TaggedRow';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A badge, a title, a subtitle and a `tag`. `leading` replaces the badge, `children` go under the
 * subtitle, and `trailing` replaces the chevron of a row with `onPress`. Large text takes the badge's width.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  tag,
  trailing,
  onPress,
  style,
  children,
  ...props
}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const Container = onPress ? Touchable : View;
  const hasBadge = icon && !isTextLarge;
  const hasChevron = onPress && !tag && trailing === undefined;
  const lineCount = isTextLarge ? 6 : 3;

  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, style]}
      {...props}
    >
      {leading ?? (hasBadge && <IconBadge icon={icon} tone={tone} />)}
      <Column fill>
        <TaggedRow tag={tag}>
          <Text variant="rowTitle" numberOfLines={lineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </TaggedRow>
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
