import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import { Column } from '../../../components/Layout';
import Text from '../../../components/Text';
import { buildLayout } from '../../../domain/forms/layout';
import { getFieldLabel, getSectionLabel } from '../descriptions';

const TemplateOutline = ({ fields }) => {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <Text role="heading" variant="label">
        {t('formEditor.create.outline')}
      </Text>
      <DividedCard>
        {buildLayout(fields).sections.map((section, index) => (
          <Column key={index} padding="md">
            <Text variant="captionStrong">
              {getSectionLabel(section.header)}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {section.fields.map(getFieldLabel).join(' · ')}
            </Text>
          </Column>
        ))}
      </DividedCard>
    </Column>
  );
};

export default TemplateOutline;
