import CharacterCount, { isNearMaxLength } from '../common/CharacterCount';
import TypedInput from '../common/TypedInput';

const Input = props => (
  <TypedInput {...props} inputProps={{ multiline: true }} />
);

export default {
  icon: 'text-long',
  Input,
  Badge: CharacterCount,
  isBadgeVisible: isNearMaxLength,
  isTyped: true,
  formatValue: String,
};
