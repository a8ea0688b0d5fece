import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import InputError from '../../../components/inputs/InputError';
import { Column, Row } from '../../../components/Layout';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { isAnswered } from '../../../domain/forms/layout';
import { getAnswerErrorMessage } from '../../../fields/answerErrorMessages';
import AnswerValue from '../../../fields/AnswerValue';
import { makeStyles } from '../../../theme';

const QuestionValue = ({ question, submission }) => {
  const { t } = useTranslation();

  if (isAnswered(question)) {
    return (
      <AnswerValue
        field={question.field}
        value={question.value}
        submission={submission}
      />
    );
  }
  if (submission.erasedAt && question.field.isPersonal) {
    return (
      <Row>
        <Tag icon="eraser" label={t('privacy.erasedValue')} />
      </Row>
    );
  }
  if (question.isWithheld) {
    return (
      <Row>
        <Tag icon="lock-outline" label={t('submission.withheld')} />
      </Row>
    );
  }
  return <Text color="textMuted">{t('fields.notAnswered')}</Text>;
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
      {questions.map(question => {
        const errorCode = submission.fieldErrors?.[question.path];
        return (
          <Column
            key={question.path}
            testID={`answer-${question.path}`}
            gap="xs"
            style={styles.row}
          >
            <Text variant="caption" color="textMuted">
              {question.field.label}
            </Text>
            <QuestionValue question={question} submission={submission} />
            <InputError
              message={
                errorCode && getAnswerErrorMessage(errorCode, question.field)
              }
            />
          </Column>
        );
      })}
    </DividedCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

export default AnswerCard;
