import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/sheets/Sheet';
import Text from '../../components/Text';
import { countAnswers } from '../../domain/forms/summary';
import { makeStyles } from '../../theme';
import { listPageQuestions } from './pageItems';
import { findResumePath, listInvalidPaths } from './pages';

const describePage = ({ t, page, evaluation, checkedPaths }) => {
  const invalidPaths = listInvalidPaths(page, evaluation);
  const errorCount = invalidPaths.filter(
    path => checkedPaths.has(path) || evaluation.errors[path] !== 'required',
  ).length;
  if (errorCount > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'error',
      subtitle: t('formFill.errorCount', { count: errorCount }),
    };
  }

  const counts = countAnswers(listPageQuestions(page, evaluation));
  const subtitle = t('formFill.answeredCount', counts);
  if (counts.answeredCount === 0) {
    return {
      icon: 'circle-outline',
      tone: 'textMuted',
      subtitle: counts.questionCount > 0 ? subtitle : '',
    };
  }
  const isComplete =
    invalidPaths.length === 0 && counts.answeredCount === counts.questionCount;
  return isComplete
    ? { icon: 'check', tone: 'success', subtitle }
    : { icon: 'circle-half-full', tone: 'accent', subtitle };
};

const SectionList = ({ sheet, answerForm, paging }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const evaluation = answerForm.getEvaluation();

  return (
    <View>
      {paging.pages.length > 1 && (
        <Text color="textMuted" style={styles.total}>
          {t('formFill.totalAnsweredCount', countAnswers(evaluation.questions))}
        </Text>
      )}
      {paging.pages.map((page, index) => (
        <ListRow
          key={page.sectionIndex}
          title={page.section.header?.label ?? t('formFill.firstSection')}
          onPress={() => {
            paging.goToPage(index, findResumePath(page, evaluation));
            sheet.close();
          }}
          style={[styles.row, index === paging.pageIndex && styles.currentRow]}
          {...describePage({
            t,
            page,
            evaluation,
            checkedPaths: paging.checkedPaths,
          })}
        />
      ))}
    </View>
  );
};

const SectionOverviewSheet = props => {
  const { t } = useTranslation();

  return (
    <Sheet sheet={props.sheet} title={t('formFill.overview')}>
      <SectionList {...props} />
    </Sheet>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  row: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.surface,
  },
  total: { marginBottom: spacing.md },
  currentRow: { borderColor: colors.accent },
}));

export default SectionOverviewSheet;
