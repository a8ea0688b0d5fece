import { buildPhoneUrl } from '../../domain/contactUrls';
import ContactLink from '../common/ContactLink';
import TypedInput from '../common/TypedInput';

const icon = 'phone-outline';
const INPUT_PROPS = { icon, keyboardType: 'phone-pad', enterKeyHint: 'done' };

const Input = props => <TypedInput {...props} inputProps={INPUT_PROPS} />;

const Display = ({ value }) => (
  <ContactLink icon={icon} text={value} url={buildPhoneUrl(value)} />
);

export default { icon, Input, Display, isTyped: true, formatValue: String };
