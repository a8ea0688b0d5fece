import { Column } from '../Layout';
import Text from '../Text';
import InputError from './InputError';

/** A visible label above any input, and its hint or error below. */
const LabelledInput = ({ label, hint, error, children, ...props }) => (
  <Column gap="sm" {...props}>
    <Text variant="label">{label}</Text>
    {children}
    {Boolean(hint) && !error && (
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    )}
    <InputError message={error} />
  </Column>
);

export default LabelledInput;
