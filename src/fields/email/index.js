import { buildEmailUrl } from '../../domain/contactUrls';
import ContactLink from '../common/ContactLink';
import TypedInput from '../common/TypedInput';

const icon = 'email-outline';
const INPUT_PROPS = {
  icon,
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
};

const Input = props => <TypedInput {...props} inputProps={INPUT_PROPS} />;

const Display = ({ value }) => (
  <ContactLink icon={icon} text={value} url={buildEmailUrl(value)} />
);

export default { icon, Input, Display, isTyped: true, formatValue: String };
