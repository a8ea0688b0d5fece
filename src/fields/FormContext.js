import { createContext, useContext } from 'react';

/**
 * What inputs know about the form that contains them:
 * - `answerForm` from useAnswerForm
 * - `submissionId`
 * - `saveNow()`, which stores the draft. Await it before opening the camera or a system picker.
 */
export const FormContext = createContext(null);

export const useFormContext = () => useContext(FormContext);
