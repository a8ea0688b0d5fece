import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import InputError from '../../../components/inputs/InputError';
import { Column, Row } from '../../../components/Layout';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { isAnswered } from '../../../domain/forms/layout';
import { getAnswerErrorMessage } from '../../../fields/answerErrorMessages';
import AnswerValue from '../../../fields/AnswerValue';
import { FIELD_TYPES, formatAnswer } from '../../../fields/registry';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import { makeStyles } from '../../../theme';

const MAX_INLINE_ANSWER_LENGTH = 12;

const QuestionValue = ({ question, submission }) => {
  const { t } = useTranslation();

  if (question.scoreTone) {
    return (
      <Row>
        <Tag
          tone={question.scoreTone}
          label={formatAnswer(question.value, question.field)}
        />
      </Row>
    );
  }
  if (isAnswered(question)) {
    return (
      <AnswerValue
        field={question.field}
        value={question.value}
        submission={submission}
      />
    );
  }
  if (question.redaction === 'erased') {
    return (
      <Row>
        <Tag icon="eraser" label={t('privacy.erasedValue')} />
      </Row>
    );
  }
  if (question.redaction === 'withheld') {
    return (
      <Row>
        <Tag icon="lock-outline" label={t('submission.withheld')} />
      </Row>
    );
  }
  return <Text color="textMuted">{t('fields.notAnswered')}</Text>;
};

const isShortAnswer = question =>
  isAnswered(question) &&
  !FIELD_TYPES[question.field.type].Display &&
  formatAnswer(question.value, question.field).length <=
    MAX_INLINE_ANSWER_LENGTH;

/** A short answer is beside its label, so that a checklist is quick to read. */
const AnswerRow = ({ question, submission }) => {
  const styles = useStyles();
  const isInline = !useIsTextLarge() && isShortAnswer(question);
  const { field, path } = question;
  const errorCode = submission.fieldErrors?.[path];

  return (
    <Column testID={`answer-${path}`} gap="xs" style={styles.row}>
      <Column gap="xs" style={isInline && styles.inline}>
        <Text
          variant="caption"
          color="textMuted"
          style={isInline && styles.inlineLabel}
        >
          {field.label}
        </Text>
        <QuestionValue question={question} submission={submission} />
      </Column>
      <InputError
        message={errorCode && getAnswerErrorMessage(errorCode, field)}
      />
    </Column>
  );
};

const AnswerCard = ({ card: { rowNumber, questions }, submission }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <DividedCard>
      {rowNumber && (
        <Text variant="captionStrong" color="accent" style={styles.row}>
          {t('formFill.rowTitle', { number: rowNumber })}
        </Text>
      )}
      {!rowNumber && questions.length === 0 && (
        <Text color="textMuted" style={styles.row}>
          {t('submission.noRows')}
        </Text>
      )}
      {questions.map(question => (
        <AnswerRow
          key={question.path}
          question={question}
          submission={submission}
        />
      ))}
    </DividedCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineLabel: { flex: 1 },
}));

export default AnswerCard;
