import { useController } from 'react-hook-form';
import LabelledInput from './LabelledInput';
import { Select } from './Select';

/** Binds `Input`, which is Select or ChoiceButtons, to the form's value called `name`. */
const FormChoiceInput = ({
  name,
  label,
  hint,
  options,
  rules,
  Input = Select,
}) => {
  const { field, fieldState } = useController({ name, rules });

  return (
    <LabelledInput label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        label={label}
        options={options}
        value={field.value}
        hasError={fieldState.invalid}
        onChange={value => value !== field.value && field.onChange(value)}
      />
    </LabelledInput>
  );
};

export default FormChoiceInput;
