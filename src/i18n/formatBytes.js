import { formatNumber } from './format';
import i18next from './index';

const UNITS = [
  { name: 'gigabytes', bytes: 1024 ** 3, fractionDigits: 1 },
  { name: 'megabytes', bytes: 1024 ** 2, fractionDigits: 1 },
  { name: 'kilobytes', bytes: 1024, fractionDigits: 0 },
];

const findUnit = bytes =>
  UNITS.find(unit => bytes >= unit.bytes) ?? UNITS.at(-1);

/** A size above zero is never shown as 0. */
const formatAmount = (bytes, unit) => {
  const minimum = bytes > 0 ? 10 ** -unit.fractionDigits : 0;
  const amount = Math.max(bytes / unit.bytes, minimum);
  return formatNumber(Number(amount.toFixed(unit.fractionDigits)));
};

/** "4.2 MB". */
export const formatBytes = bytes => {
  const unit = findUnit(bytes);
  return i18next.t(`media.units.${unit.name}`, {
    amount: formatAmount(bytes, unit),
  });
};

/** "1.6 of 2.6 MB". */
export const formatByteProgress = (bytes, totalBytes) =>
  i18next.t('media.byteProgress', {
    amount: formatAmount(bytes, findUnit(totalBytes)),
    total: formatBytes(totalBytes),
  });
