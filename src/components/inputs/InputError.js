import { Column, Row } from '../Layout';
import LineIcon from '../LineIcon';
import Text from '../Text';

const InputError = ({ message }) =>
  Boolean(message) && (
    <Row gap="xs" align="flex-start">
      <LineIcon variant="caption" name="alert-circle" size={18} color="error" />
      <Column fill>
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {message}
        </Text>
      </Column>
    </Row>
  );

export default InputError;
