import TypedInput from '../common/TypedInput';

const icon = 'phone-outline';
const INPUT_PROPS = { icon, keyboardType: 'phone-pad', enterKeyHint: 'done' };

const Input = props => <TypedInput {...props} inputProps={INPUT_PROPS} />;

export default { icon, Input, isTyped: true, formatValue: String };
