import SignatureInput from './SignatureInput';
import SignaturePreview, { formatSigner } from './SignaturePreview';

const Display = ({ value: [item] }) => <SignaturePreview item={item} />;

export default {
  icon: 'draw',
  Input: SignatureInput,
  Display,
  formatValue: ([item]) => formatSigner(item),
};
