import Text from '../components/Text';
import { FIELD_TYPES, formatAnswer } from './registry';

/** A stored answer, read-only. */
const AnswerValue = ({ field, value, submission }) => {
  const { Display } = FIELD_TYPES[field.type];

  if (Display) {
    return <Display field={field} value={value} submission={submission} />;
  }
  return (
    <Text variant="value" selectable>
      {formatAnswer(value, field)}
    </Text>
  );
};

export default AnswerValue;
