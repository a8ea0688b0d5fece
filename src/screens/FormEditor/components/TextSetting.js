import LabelledInput from '../../../components/inputs/LabelledInput';
import TextInput from '../../../components/inputs/TextInput';

/** A text input under its label. Other props go to TextInput. */
const TextSetting = ({ label, hint, error, fill, ...props }) => (
  <LabelledInput label={label} hint={hint} error={error} fill={fill}>
    <TextInput label={label} hasError={Boolean(error)} {...props} />
  </LabelledInput>
);

export default TextSetting;
