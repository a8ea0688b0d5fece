import { formatNumber } from './format';
import i18next from './index';

const formatRecordCount = count =>
  i18next.t('records.count', { count, number: formatNumber(count) });

export default formatRecordCount;
