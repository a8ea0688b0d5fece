import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { getMaxLength } from '../../domain/forms/fieldRules/text';
import { countCodePoints } from '../../domain/text';

const VISIBLE_FROM_RATIO = 0.8;

export const isNearMaxLength = (value, field) =>
  countCodePoints(value ?? '') >= getMaxLength(field) * VISIBLE_FROM_RATIO;

const CharacterCount = ({ field, value }) => {
  const { t } = useTranslation();
  const used = countCodePoints(value ?? '');
  const max = getMaxLength(field);

  return (
    <Text variant="caption" color={used > max ? 'error' : 'textMuted'}>
      {t('fields.characterCount', { used, max })}
    </Text>
  );
};

export default CharacterCount;
