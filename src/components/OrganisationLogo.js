import { Image, View } from 'react-native';
import { getInitials } from '../domain/text';
import useOrganisationLogo from '../hooks/useOrganisationLogo';
import { makeStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';

const Mark = ({ organisation, logo, size }) => {
  const styles = useStyles();

  if (logo) {
    return (
      <Image
        testID="organisation-logo"
        source={{ uri: `data:image/png;base64,${logo.pngBase64}` }}
        resizeMode="contain"
        fadeDuration={0}
        style={styles.image}
      />
    );
  }
  if (organisation) {
    return (
      <Text
        variant={size > 48 ? 'sheetTitle' : 'label'}
        color="onLogoBackground"
        allowFontScaling={false}
      >
        {getInitials(organisation.name)}
      </Text>
    );
  }
  return (
    <Icon name="sign-direction" size={size * 0.6} color="onLogoBackground" />
  );
};

/**
 * The organisation's logo or initials on a tile that is `size` high, or Waypost's own mark
 * when there is no organisation. The tile is as wide as the logo, and dark behind a light one.
 */
const OrganisationLogo = ({ organisation, size = 38, style }) => {
  const styles = useStyles();
  const logo = useOrganisationLogo(organisation);
  const dimensions = { width: size * (logo?.aspectRatio ?? 1), height: size };

  return (
    <View
      aria-hidden
      style={[styles.tile, logo?.isLight && styles.darkTile, dimensions, style]}
    >
      <Mark organisation={organisation} logo={logo} size={size} />
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radii.input,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.logoBorder,
    backgroundColor: colors.logoBackground,
  },
  darkTile: { backgroundColor: colors.onLogoBackground },
  image: { width: '100%', height: '100%', borderRadius: radii.input },
}));

export default OrganisationLogo;
