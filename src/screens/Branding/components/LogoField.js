import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import OrganisationLogo from '../../../components/OrganisationLogo';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import useSheet from '../../../components/sheets/useSheet';
import Text from '../../../components/Text';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { makeStyles, useTheme } from '../../../theme';
import BrandThemeProvider from '../../../theme/BrandThemeProvider';
import useLogoPicker from '../hooks/useLogoPicker';

const LogoField = ({ brand }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const sheet = useSheet();
  const { value: logo, onChange: setLogo } = useController({
    name: 'logo',
  }).field;
  const { pickFromGallery, pickFromFiles, isPreparing, error } =
    useLogoPicker(setLogo);

  const actions = [
    {
      icon: 'image-outline',
      label: t('branding.logo.fromGallery'),
      onPress: pickFromGallery,
    },
    {
      icon: 'folder-outline',
      label: t('branding.logo.fromFiles'),
      onPress: pickFromFiles,
    },
    logo && {
      icon: 'delete-outline',
      label: t('branding.logo.remove'),
      hint: t('branding.logo.removeHint'),
      isDestructive: true,
      onPress: () => setLogo(null),
    },
  ].filter(Boolean);

  return (
    <>
      <Card>
        <ListRow
          leading={
            <BrandThemeProvider brand={brand} mode={mode}>
              <OrganisationLogo
                organisation={brand}
                size={44}
                style={styles.logo}
              />
            </BrandThemeProvider>
          }
          title={t('branding.logo.title')}
          subtitle={t(
            isPreparing ? 'branding.logo.preparing' : 'branding.logo.hint',
          )}
          trailing={
            isPreparing ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Text variant="label" color="accent" maxFontSizeMultiplier={1.4}>
                {t(logo ? 'branding.logo.replace' : 'branding.logo.add')}
              </Text>
            )
          }
          onPress={isPreparing ? undefined : sheet.open}
        />
      </Card>
      {error && <Notice tone="error" message={getErrorMessage(error.code)} />}
      <ActionListSheet
        sheet={sheet}
        title={t('branding.logo.title')}
        actions={actions}
      />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  logo: { maxWidth: '28%', outlineColor: colors.border },
}));

export default LogoField;
