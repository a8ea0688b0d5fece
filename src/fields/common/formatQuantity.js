import { formatNumber } from '../../i18n/format';

const formatQuantity = (value, { unit }) => {
  const number = formatNumber(value);
  if (!unit) {
    return number;
  }
  return unit === '%' ? `${number}%` : `${number} ${unit}`;
};

export default formatQuantity;
