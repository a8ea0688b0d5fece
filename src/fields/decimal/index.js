import formatQuantity from '../common/formatQuantity';
import NumberInput from '../common/NumberInput';

export default {
  icon: 'decimal',
  Input: NumberInput,
  isTyped: true,
  formatValue: formatQuantity,
};
