import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';
import IconButton from '../IconButton';
import { Column, Row } from '../Layout';
import Text from '../Text';

/** `action` holds the props of the one IconButton on the right. A modal passes `onClose`, which replaces Back. */
const Header = ({ title, subtitle, action, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.row}>
        {onClose ? (
          <IconButton
            icon="close"
            color="onBrand"
            label={t('common.close')}
            onPress={onClose}
          />
        ) : (
          <IconButton
            icon="chevron-left"
            size={30}
            color="onBrand"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Column fill align="center">
          <Text
            role="heading"
            variant="header"
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onBrandMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {action ? (
          <IconButton color="onBrand" {...action} />
        ) : (
          <View style={styles.spacer} />
        )}
      </Row>
    </View>
  );
};

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brand,
  },
  row: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  spacer: { width: sizes.touchTarget },
}));

export default Header;
