import CharacterCount from '../common/CharacterCount';
import BarcodeInput from './BarcodeInput';

export default {
  icon: 'barcode-scan',
  Input: BarcodeInput,
  Badge: CharacterCount,
  isTyped: true,
  formatValue: String,
};
