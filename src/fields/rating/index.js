import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { Row } from '../../components/Layout';
import i18next from '../../i18n';
import toggleAnswer from '../common/toggleAnswer';

const listStarCounts = field =>
  Array.from({ length: field.max }, (_, index) => index + 1);

const formatValue = (value, field) =>
  i18next.t('fields.ratingValue', { value, max: field.max });

const Input = ({ field, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" aria-label={field.label} wrap>
      {listStarCounts(field).map(count => (
        <IconButton
          key={count}
          role="radio"
          aria-checked={count === value}
          label={t('fields.starCount', { count })}
          icon={count <= value ? 'star' : 'star-outline'}
          color={count <= value ? 'secondary' : 'inputBorder'}
          size={38}
          onPress={() => onChange(toggleAnswer(field, value, count))}
        />
      ))}
    </Row>
  );
};

const Display = ({ field, value }) => (
  <Row accessible role="img" aria-label={formatValue(value, field)} wrap>
    {listStarCounts(field).map(count => (
      <Icon
        key={count}
        name={count <= value ? 'star' : 'star-outline'}
        color={count <= value ? 'secondary' : 'inputBorder'}
      />
    ))}
  </Row>
);

export default { icon: 'star-outline', Input, Display, formatValue };
