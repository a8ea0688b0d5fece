import IconBadge from '../../../components/IconBadge';
import { Column } from '../../../components/Layout';
import Text from '../../../components/Text';

/** Says why there is no chart. `children` go under the message. */
const WidgetPlaceholder = ({ icon, message, children }) => (
  <Column gap="sm" padding="lg" align="center">
    <IconBadge icon={icon} tone="textMuted" />
    <Text color="textMuted" align="center">
      {message}
    </Text>
    {children}
  </Column>
);

export default WidgetPlaceholder;
