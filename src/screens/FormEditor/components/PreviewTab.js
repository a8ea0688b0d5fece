import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import EmptyState from '../../../components/states/EmptyState';
import { COMPATIBILITY_CODES } from '../../../domain/formEditor/problems';
import { listAnswers } from '../../../domain/forms/layout';
import { calculateScore } from '../../../domain/forms/summary';
import FormActionBar from '../../../fields/form/FormActionBar';
import FormPage from '../../../fields/form/FormPage';
import SectionOverviewSheet from '../../../fields/form/SectionOverviewSheet';
import { useAnswerForm } from '../../../fields/form/useAnswerForm';
import useFormPages from '../../../fields/form/useFormPages';
import { formatNumber } from '../../../i18n/format';
import { discardUnsavedMedia } from '../../../sync/media/localMedia';
import { useEditor } from '../EditorContext';
import StatusStrip from './StatusStrip';

const skipSaving = async () => true;

/** Form fill's own pages, on answers that are never stored. */
const PreviewForm = ({ content, submissionId, onRestart }) => {
  const { t } = useTranslation();
  const answerForm = useAnswerForm(content, {});
  const paging = useFormPages(answerForm);
  const overviewSheet = useSheet();
  const resultSheet = useSheet();
  const dispatch = useDispatch();

  useEffect(
    () => () => {
      dispatch(discardUnsavedMedia(submissionId));
    },
    [dispatch, submissionId],
  );

  const showResult = () => {
    const score = calculateScore(
      listAnswers(answerForm.layout, answerForm.getEvaluation().values),
    );
    resultSheet.open({
      title:
        score === null
          ? t('formEditor.preview.valid')
          : t('formEditor.preview.score', { score: formatNumber(score) }),
      message: t('formEditor.preview.resultHint'),
      confirmLabel: t('formEditor.preview.restart'),
      cancelLabel: t('formEditor.preview.keepAnswers'),
      variant: 'primary',
      onConfirm: onRestart,
    });
  };

  return (
    <>
      <StatusStrip
        icon="eye-outline"
        message={t('formEditor.preview.notice')}
        action={{ label: t('formFill.overview'), onPress: overviewSheet.open }}
      />
      <FormPage
        answerForm={answerForm}
        paging={paging}
        submissionId={submissionId}
        saveNow={skipSaving}
      />
      <FormActionBar paging={paging} onSubmit={showResult} />
      <SectionOverviewSheet
        sheet={overviewSheet}
        answerForm={answerForm}
        paging={paging}
      />
      <ConfirmSheet sheet={resultSheet} />
    </>
  );
};

const PreviewTab = ({ onShowProblems }) => {
  const { t } = useTranslation();
  const { content, problems } = useEditor();
  const [submissionId, setSubmissionId] = useState(() => generateUuid());
  const problemCodes = Object.values(problems);

  if (content.fields.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="eye-outline"
          title={t('formEditor.preview.empty')}
          message={t('formEditor.preview.emptyHint')}
        />
      </ScrollView>
    );
  }
  if (problemCodes.some(code => !COMPATIBILITY_CODES.includes(code))) {
    return (
      <ScrollView>
        <EmptyState
          icon="alert-outline"
          tone="warning"
          title={t('formEditor.problemCount', { count: problemCodes.length })}
          message={t('formEditor.preview.problemsHint')}
          action={{
            label: t('formEditor.preview.showProblems'),
            onPress: onShowProblems,
          }}
        />
      </ScrollView>
    );
  }
  // useAnswerForm reads its fields once, so the key remounts the form when they change.
  return (
    <PreviewForm
      key={
        submissionId + JSON.stringify([content.fields, content.consentNotice])
      }
      content={content}
      submissionId={submissionId}
      onRestart={() => setSubmissionId(generateUuid())}
    />
  );
};

export default PreviewTab;
