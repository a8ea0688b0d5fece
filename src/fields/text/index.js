import CharacterCount, { isNearMaxLength } from '../common/CharacterCount';
import TypedInput from '../common/TypedInput';

export default {
  icon: 'format-text',
  Input: TypedInput,
  Badge: CharacterCount,
  isBadgeVisible: isNearMaxLength,
  isTyped: true,
  formatValue: String,
};
