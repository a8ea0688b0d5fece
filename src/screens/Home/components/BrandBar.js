import { View } from 'react-native';
import { Row } from '../../../components/Layout';
import OrganisationLogo from '../../../components/OrganisationLogo';
import Text from '../../../components/Text';
import { makeStyles } from '../../../theme';

const BrandBar = ({ organisation, topInset = 0, leading, trailing }) => {
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <Row style={styles.row}>
        {leading}
        <Row fill gap="md" style={!leading && styles.indented}>
          <OrganisationLogo organisation={organisation} />
          <Text
            role="heading"
            variant="header"
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {organisation.name}
          </Text>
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
