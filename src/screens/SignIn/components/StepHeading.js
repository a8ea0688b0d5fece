import { Column } from '../../../components/Layout';
import Text from '../../../components/Text';

const StepHeading = ({ title, children }) => (
  <Column gap="sm">
    <Text role="heading" variant="pageTitle">
      {title}
    </Text>
    <Text color="textMuted">{children}</Text>
  </Column>
);

export default StepHeading;
