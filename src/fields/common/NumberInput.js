import { Platform } from 'react-native';
import TypedInput from './TypedInput';

const getKeyboardType = field => {
  const allowsNegative = (field.min ?? -1) < 0;
  if (allowsNegative) {
    // The iOS number pads have no minus key.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return field.type === 'decimal' ? 'decimal-pad' : 'number-pad';
};

const NumberInput = props => (
  <TypedInput
    {...props}
    inputProps={{
      keyboardType: getKeyboardType(props.field),
      enterKeyHint: 'done',
      suffix: props.field.unit,
    }}
  />
);

export default NumberInput;
