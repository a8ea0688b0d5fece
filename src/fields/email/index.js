import TypedInput from '../common/TypedInput';

const icon = 'email-outline';
const INPUT_PROPS = {
  icon,
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
};

const Input = props => <TypedInput {...props} inputProps={INPUT_PROPS} />;

export default { icon, Input, isTyped: true, formatValue: String };
