import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import DividedCard from '../../../components/DividedCard';
import FormTextInput from '../../../components/inputs/FormTextInput';
import ScrollContent from '../../../components/screen/ScrollContent';
import { MAX_ORGANISATION_NAME_LENGTH } from '../../../domain/branding';
import { sanitizeText } from '../../../domain/text';
import { DEFAULT_BRAND } from '../../../theme/tokens';
import useDraftBrand from '../hooks/useDraftBrand';
import BrandPreview from './BrandPreview';
import ColorField from './ColorField';
import LogoField from './LogoField';
import ResetButton from './ResetButton';
import TimeZoneField from './TimeZoneField';

const DEFAULT_LOOK = { ...DEFAULT_BRAND, logo: null };

const LookTab = ({ timeZones }) => {
  const { t } = useTranslation();
  const brand = useDraftBrand();

  return (
    <ScrollContent>
      <BrandPreview brand={brand} />
      <LogoField brand={brand} />
      <DividedCard>
        <ColorField name="primaryColor" color={brand.primaryColor} />
        <ColorField name="secondaryColor" color={brand.secondaryColor} />
      </DividedCard>
      <Card gap="lg" padding="lg">
        <FormTextInput
          name="name"
          label={t('branding.name')}
          validate={name =>
            sanitizeText(name) !== '' || t('branding.nameRequired')
          }
          maxLength={MAX_ORGANISATION_NAME_LENGTH}
          autoCapitalize="words"
          textContentType="organizationName"
          enterKeyHint="done"
        />
        <TimeZoneField timeZones={timeZones} />
      </Card>
      <ResetButton
        label={t('branding.look.reset')}
        message={t('branding.look.wasReset')}
        defaultValues={DEFAULT_LOOK}
      />
    </ScrollContent>
  );
};

export default LookTab;
