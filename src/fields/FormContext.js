import { createContext, useContext } from 'react';

/**
 * What inputs know about the form that contains them:
 * - `answerForm` from useAnswerForm
 * - `submissionId`, and `taskId` if the form was started from a task
 * - `saveNow()`, which resolves to whether the draft is stored. Await it before
 *   opening the camera or a system picker.
 */
export const FormContext = createContext(null);

export const useFormContext = () => useContext(FormContext);
