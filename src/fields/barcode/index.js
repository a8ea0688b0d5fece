import CharacterCount, { isNearMaxLength } from '../common/CharacterCount';
import BarcodeInput from './BarcodeInput';

export default {
  icon: 'barcode-scan',
  Input: BarcodeInput,
  Badge: CharacterCount,
  isBadgeVisible: isNearMaxLength,
  isTyped: true,
  formatValue: String,
};
