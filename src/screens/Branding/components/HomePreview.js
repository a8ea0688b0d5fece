import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import { getMenuLabel } from '../../../hooks/useMenu';
import { makeStyles } from '../../../theme';
import BrandBar from '../../Home/components/BrandBar';
import BrandBlock from '../../Home/components/BrandBlock';
import MenuGrid from '../../Home/components/MenuGrid';

const SAMPLE_PROGRESS = 0.6;

/** Shows both colours as they fill controls. */
const ControlSamples = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.samples}>
      <Row gap="lg">
        <Column fill gap="sm">
          <Text variant="captionStrong">
            {t('branding.preview.sampleProgress')}
          </Text>
          <ProgressBar progress={SAMPLE_PROGRESS} color="secondary" />
        </Column>
        <View style={styles.button}>
          <Text variant="label" color="onPrimary">
            {t('branding.preview.sampleAction')}
          </Text>
        </View>
      </Row>
    </Card>
  );
};

/** The top of Home, drawn by Home's own components. It does not respond to touch. */
const HomePreview = ({ brand }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const tileCount = useIsTextLarge() ? 2 : 3;
  const menuItems = brand.menu
    .filter(item => !item.isHidden)
    .slice(0, tileCount)
    .map(item => ({ ...item, label: getMenuLabel(item, t) }));

  return (
    <Card
      accessible
      role="img"
      aria-label={t('branding.preview.description')}
      style={styles.frame}
    >
      <View aria-hidden>
        <BrandBar organisation={brand} />
        <BrandBlock>
          <MenuGrid items={menuItems} />
          <ControlSamples />
        </BrandBlock>
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  frame: { backgroundColor: colors.background },
  samples: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  button: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primary,
  },
}));

export default HomePreview;
