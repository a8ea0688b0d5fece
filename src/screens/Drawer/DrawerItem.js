import Icon from '../../components/Icon';
import { Column } from '../../components/Layout';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatNumber } from '../../i18n/format';
import { makeStyles } from '../../theme';

const DrawerItem = ({ icon, label, count, isActive, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.item, isActive && styles.active]}
    >
      <Icon name={icon} color={isActive ? 'accent' : 'textMuted'} />
      <Column fill>
        <Text
          variant="rowTitle"
          color={isActive ? 'accent' : 'text'}
          numberOfLines={2}
        >
          {label}
        </Text>
      </Column>
      {count > 0 && <Tag tone="warning" label={formatNumber(count)} />}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  active: { backgroundColor: colors.accentTint },
}));

export default DrawerItem;
