import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import Text from '../../components/Text';

const RequiredMark = () => {
  const { t } = useTranslation();

  return (
    <Text
      variant="label"
      color="error"
      aria-label={t('fields.required')}
      role="img"
    >
      {'\u00a0*'}
    </Text>
  );
};

const QuestionLabel = ({ field }) => (
  <Column gap="xs">
    <Text variant="label">
      {field.label}
      {field.required && <RequiredMark />}
    </Text>
    {Boolean(field.hint) && (
      <Text variant="caption" color="textMuted">
        {field.hint}
      </Text>
    )}
  </Column>
);

export default memo(QuestionLabel);
