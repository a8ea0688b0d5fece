import {
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

// Leaves room for the error message under the focused input.
const INPUT_BOTTOM_OFFSET = 64;

const AwareScrollView = props => (
  <KeyboardAwareScrollView bottomOffset={INPUT_BOTTOM_OFFSET} {...props} />
);

export default { Provider: KeyboardProvider, AwareScrollView };
