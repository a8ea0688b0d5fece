import { useMemo } from 'react';
import { FormContext } from '../FormContext';
import FormProgress from './FormProgress';
import QuestionList from './QuestionList';
import RepeatList from './RepeatList';

/** The progress and the questions of the current page. `paging` comes from useFormPages. */
const FormPage = ({
  answerForm,
  paging,
  submissionId,
  taskId,
  saveNow,
  rejectionCodes,
}) => {
  const context = useMemo(
    () => ({ answerForm, submissionId, taskId, saveNow }),
    [answerForm, submissionId, taskId, saveNow],
  );
  const PageList = paging.page.section.repeatId ? RepeatList : QuestionList;

  return (
    <FormContext value={context}>
      <FormProgress paging={paging} />
      <PageList
        key={paging.page.sectionIndex}
        paging={paging}
        rejectionCodes={rejectionCodes}
      />
    </FormContext>
  );
};

export default FormPage;
