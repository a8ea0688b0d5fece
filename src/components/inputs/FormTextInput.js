import { useController } from 'react-hook-form';
import LabelledInput from './LabelledInput';
import TextInput from './TextInput';

/** A labelled TextInput for the react-hook-form value called `name`. `control` defaults to FormProvider's. */
const FormTextInput = ({ control, name, validate, label, hint, ...props }) => {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
  });

  return (
    <LabelledInput label={label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        autoCorrect={false}
        {...props}
      />
    </LabelledInput>
  );
};

export default FormTextInput;
