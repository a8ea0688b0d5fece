import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { countAnswers } from '../../domain/forms/summary';
import { makeStyles } from '../../theme';
import { useFormContext } from '../FormContext';
import { useEvaluation } from './useAnswerForm';

const selectCounts = ({ questions }) => countAnswers(questions);

const FormProgress = ({ paging: { page, pageIndex, pages } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answerForm } = useFormContext();
  const { answeredCount, questionCount } = useEvaluation(
    answerForm,
    selectCounts,
  );
  const answeredText = t('formFill.answeredCount', {
    answeredCount,
    questionCount,
  });
  const progressText =
    pages.length > 1
      ? t('formFill.sectionPosition', {
          number: pageIndex + 1,
          total: pages.length,
        })
      : answeredText;

  return (
    <Column gap="sm" style={styles.bar}>
      <Row gap="md">
        <Column fill>
          <Text
            role="heading"
            variant="sectionTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {page.section.header?.label ?? t('formFill.firstSection')}
          </Text>
        </Column>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {progressText}
        </Text>
      </Row>
      <ProgressBar
        label={answeredText}
        progress={answeredCount / Math.max(questionCount, 1)}
      />
    </Column>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default FormProgress;
