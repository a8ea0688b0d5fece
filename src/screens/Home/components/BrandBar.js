import { View } from 'react-native';
import { Row } from '../../../components/Layout';
import OrganisationLogo from '../../../components/OrganisationLogo';
import Text from '../../../components/Text';
import useOrganisationLogo from '../../../hooks/useOrganisationLogo';
import { makeStyles } from '../../../theme';

// A logo this wide is a wordmark, and leaves too little of the bar for the name.
const MIN_WORDMARK_ASPECT_RATIO = 2.2;

const BrandBar = ({ organisation, topInset = 0, leading, trailing }) => {
  const styles = useStyles();
  const logo = useOrganisationLogo(organisation);
  const hasWordmark = logo?.aspectRatio >= MIN_WORDMARK_ASPECT_RATIO;

  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <Row style={styles.row}>
        {leading}
        <Row
          accessible
          role="heading"
          aria-label={organisation.name}
          fill
          gap="md"
          style={!leading && styles.indented}
        >
          <OrganisationLogo organisation={organisation} />
          {!hasWordmark && (
            <Text
              variant="header"
              color="onBrand"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.name}
            >
              {organisation.name}
            </Text>
          )}
        </Row>
        {trailing}
      </Row>
    </View>
  );
};

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: { backgroundColor: colors.brand },
  row: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  indented: { paddingStart: spacing.md },
  name: { flex: 1, paddingEnd: spacing.md },
}));

export default BrandBar;
