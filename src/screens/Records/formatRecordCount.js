import i18next from '../../i18n';
import { formatNumber } from '../../i18n/format';

const formatRecordCount = count =>
  i18next.t('records.count', { count, number: formatNumber(count) });

export default formatRecordCount;
