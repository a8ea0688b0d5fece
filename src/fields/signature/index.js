import MediaDisplay from '../common/MediaDisplay';
import SignatureInput from './SignatureInput';
import SignaturePreview, { formatSigner } from './SignaturePreview';

const Display = ({ value: [item] }) => (
  <MediaDisplay>
    <SignaturePreview item={item} />
  </MediaDisplay>
);

export default {
  icon: 'draw',
  Input: SignatureInput,
  Display,
  formatValue: ([item]) => formatSigner(item),
};
