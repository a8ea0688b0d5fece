import Icon from '../Icon';
import { Column, Row } from '../Layout';
import Text from '../Text';

const InputError = ({ message }) =>
  Boolean(message) && (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={18} color="error" />
      <Column fill>
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {message}
        </Text>
      </Column>
    </Row>
  );

export default InputError;
