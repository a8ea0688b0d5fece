import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/inputs/Chip';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { useTheme } from '../../../theme';
import BrandThemeProvider from '../../../theme/BrandThemeProvider';
import HomePreview from './HomePreview';

const MODE_ICONS = { light: 'white-balance-sunny', dark: 'weather-night' };

const BrandPreview = ({ brand }) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const [selectedMode, setSelectedMode] = useState(null);
  const previewMode = selectedMode ?? theme.mode;

  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="sectionTitle">
          {t('branding.preview.title')}
        </Text>
        <Row role="radiogroup" aria-label={t('branding.preview.mode')} gap="xs">
          {Object.entries(MODE_ICONS).map(([mode, icon]) => (
            <Chip
              key={mode}
              role="radio"
              aria-checked={mode === previewMode}
              icon={icon}
              label={t(`branding.appearance.${mode}`)}
              isSelected={mode === previewMode}
              onPress={() => setSelectedMode(mode)}
            />
          ))}
        </Row>
      </Row>
      <BrandThemeProvider brand={brand} mode={previewMode}>
        <HomePreview brand={brand} />
      </BrandThemeProvider>
    </Column>
  );
};

export default BrandPreview;
