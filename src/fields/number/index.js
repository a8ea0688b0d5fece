import formatQuantity from '../common/formatQuantity';
import NumberInput from '../common/NumberInput';

export default {
  icon: 'numeric',
  Input: NumberInput,
  isTyped: true,
  formatValue: formatQuantity,
};
