import { View } from 'react-native';
import { getInitials } from '../domain/text';
import { makeStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** The organisation's mark on a tile, or Waypost's own when there is no organisation. */
const OrganisationLogo = ({ organisation, size = 38 }) => {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {organisation ? (
        <Text
          variant={size > 48 ? 'sheetTitle' : 'label'}
          color="onLogoBackground"
          allowFontScaling={false}
        >
          {getInitials(organisation.name)}
        </Text>
      ) : (
        <Icon
          name="sign-direction"
          size={size * 0.6}
          color="onLogoBackground"
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.logoBackground,
  },
}));

export default OrganisationLogo;
