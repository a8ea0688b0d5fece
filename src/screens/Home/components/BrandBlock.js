import { View } from 'react-native';
import { Column } from '../../../components/Layout';
import { makeStyles } from '../../../theme';

const CARD_OVERLAP = 40;

/** The rounded brand area under the BrandBar, with `children` overlapping its lower edge. */
const BrandBlock = ({ heading, children }) => {
  const styles = useStyles();

  return (
    <>
      <View style={styles.block}>{heading}</View>
      <Column gap="md" style={styles.content}>
        {children}
      </Column>
    </>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  block: {
    paddingHorizontal: spacing.lg,
    paddingBottom: CARD_OVERLAP,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    borderBottomWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brand,
  },
  content: {
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));

export default BrandBlock;
