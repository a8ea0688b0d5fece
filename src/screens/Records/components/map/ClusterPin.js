import { View } from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { formatNumber } from '../../../../i18n/format';
import { makeStyles } from '../../../../theme';
import { WHITE } from '../../../../theme/tokens';

const ClusterPin = ({ count, isSelected }) => {
  const styles = useStyles();
  const color = isSelected ? 'onSecondary' : 'onPrimary';

  return (
    <View style={styles.target}>
      <View style={[styles.pin, isSelected && styles.selected]}>
        {count === 1 ? (
          <Icon name="clipboard-text-outline" size={18} color={color} />
        ) : (
          <Text variant="captionStrong" color={color} allowFontScaling={false}>
            {formatNumber(count)}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 2,
    borderWidth: 3,
    borderColor: WHITE,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  selected: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    backgroundColor: colors.secondary,
  },
}));

export default ClusterPin;
