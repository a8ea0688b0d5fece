import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { Column } from '../../../components/Layout';
import OrganisationLogo from '../../../components/OrganisationLogo';
import Text from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import useIsWindowShort from '../../../hooks/useIsWindowShort';
import { selectBrand } from '../../../store/selectors/branding';
import { makeStyles, useTheme } from '../../../theme';

const MAX_SHORT_TITLE_LENGTH = 28;
// Keeps the step's button above the keyboard, together with its input.
const INPUT_BOTTOM_OFFSET = 110;

const BrandGradient = () => {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="brand" x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset="0" stopColor={colors.brand} />
          <Stop offset="1" stopColor={colors.brandGradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#brand)" />
    </Svg>
  );
};

/** Shows the brand of the last organisation on this phone, or Waypost's own. */
const SignInLayout = ({ children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { AwareScrollView } = useDevice().keyboard;
  const brand = useSelector(selectBrand);
  const title = brand?.name ?? t('common.appName');
  const isWindowShort = useIsWindowShort();
  const isTextLarge = useIsTextLarge();

  return (
    <AwareScrollView
      bounces={false}
      bottomOffset={INPUT_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View>
        <BrandGradient />
        <Column
          gap="lg"
          align="flex-start"
          style={[
            styles.hero,
            !isWindowShort && !isTextLarge && styles.tallHero,
            { marginTop: insets.top },
          ]}
        >
          <OrganisationLogo organisation={brand} size={56} />
          <Column gap="xs" style={styles.titles}>
            <Text
              variant={
                title.length > MAX_SHORT_TITLE_LENGTH ? 'sheetTitle' : 'figure'
              }
              color="onBrand"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            <Text
              variant="input"
              color="onBrandMuted"
              maxFontSizeMultiplier={1.3}
            >
              {t('signIn.tagline')}
            </Text>
          </Column>
        </Column>
      </View>
      <Column gap="lg" padding="xl" style={styles.panel}>
        {children}
      </Column>
    </AwareScrollView>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  hero: { padding: spacing.xl, paddingBottom: spacing.xl + radii.sheet },
  titles: { alignSelf: 'stretch' },
  tallHero: {
    paddingTop: spacing.xl * 2.5,
    paddingBottom: spacing.xl * 1.5 + radii.sheet,
  },
  panel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));

export default SignInLayout;
