import { formatNumber } from '../../i18n/format';

// The currencies that are written with two decimal places. The server's documents use the same list.
const CURRENCY_UNITS = new Set(
  '$ £ € ₹ AED AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD INR KES MXN NGN NOK NZD PLN SAR SEK SGD USD ZAR'.split(
    ' ',
  ),
);
const MONEY_FORMAT = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 10,
});

const formatQuantity = (value, { unit }) => {
  const number = CURRENCY_UNITS.has(unit)
    ? MONEY_FORMAT.format(value)
    : formatNumber(value);
  if (!unit) {
    return number;
  }
  return unit === '%' ? `${number}%` : `${number} ${unit}`;
};

export default formatQuantity;
