import CharacterCount from '../common/CharacterCount';
import TypedInput from '../common/TypedInput';

const Input = props => (
  <TypedInput {...props} inputProps={{ multiline: true }} />
);

export default {
  icon: 'text-long',
  Input,
  Badge: CharacterCount,
  isTyped: true,
  formatValue: String,
};
