import CharacterCount from '../common/CharacterCount';
import TypedInput from '../common/TypedInput';

export default {
  icon: 'format-text',
  Input: TypedInput,
  Badge: CharacterCount,
  isTyped: true,
  formatValue: String,
};
