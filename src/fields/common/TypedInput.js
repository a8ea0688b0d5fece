import TextInput from '../../components/inputs/TextInput';

/** A text box for an answer. Autofill is off: answers describe the site, not the phone's owner. */
const TypedInput = ({
  field,
  value,
  hasError,
  onChange,
  onBlur,
  inputProps,
}) => (
  <TextInput
    label={field.label}
    value={String(value ?? '')}
    hasError={hasError}
    onChangeText={onChange}
    onBlur={onBlur}
    textContentType="none"
    importantForAutofill="no"
    {...inputProps}
  />
);

export default TypedInput;
