import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getContent, hasSameContent } from '../../../domain/formEditor/content';
import { findFieldProblems } from '../../../domain/formEditor/problems';
import { captureErrorCode } from '../../../sync/expectedErrors';
import { storeTemplateDraft } from '../../../sync/templateEditing';

const createDraftActions = setDraft => {
  const updateDraft = getChanges =>
    setDraft(draft => ({ ...draft, ...getChanges(draft) }));
  const updateFields = getFields =>
    updateDraft(({ content }) => ({
      content: { ...content, fields: getFields(content.fields) },
      serverProblems: undefined,
    }));
  const updateField = (fieldId, getChanges) =>
    updateFields(fields =>
      fields.map(field =>
        field.id === fieldId ? { ...field, ...getChanges(field) } : field,
      ),
    );

  return {
    updateFields,
    updateField,
    changeField: (fieldId, changes) => updateField(fieldId, () => changes),
    changeSettings: changes =>
      updateDraft(({ content }) => ({ content: { ...content, ...changes } })),
    setServerProblems: serverProblems =>
      updateDraft(() => ({ serverProblems })),

    /** Keeps `updatedAt`, so that the next save still detects someone else's edits. */
    setStatus: status =>
      updateDraft(({ template }) => ({ template: { ...template, status } })),

    /** Edits made while `sentContent` was being saved stay unsaved. */
    markSaved: (workingCopy, sentContent) =>
      updateDraft(({ content }) => ({
        ...workingCopy,
        content:
          content === sentContent ? getContent(workingCopy.template) : content,
      })),

    resetDraft: (
      { template, publishedVersion },
      content = getContent(template),
    ) => setDraft({ template, publishedVersion, content }),
  };
};

/** The TemplateDraft being edited, its problems and its actions. Each change is stored on the phone. */
const useEditorState = initialDraft => {
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(initialDraft);
  const [actions] = useState(() => createDraftActions(setDraft));
  const [hasStorageError, setHasStorageError] = useState(false);
  const { template, publishedVersion, content, serverProblems } = draft;

  const isDirty = useMemo(
    () => !hasSameContent(template, content),
    [template, content],
  );
  const problems = useMemo(
    () => ({
      ...serverProblems,
      ...findFieldProblems(content.fields, publishedVersion?.fields),
    }),
    [content.fields, publishedVersion, serverProblems],
  );
  const fieldsById = useMemo(
    () => new Map(content.fields.map(field => [field.id, field])),
    [content.fields],
  );

  useEffect(() => {
    const storedDraft = isDirty
      ? { template, publishedVersion, content }
      : null;
    captureErrorCode(
      dispatch(storeTemplateDraft(template.id, storedDraft)),
    ).then(errorCode => setHasStorageError(errorCode !== null));
  }, [dispatch, isDirty, template, publishedVersion, content]);

  return {
    template,
    publishedVersion,
    content,
    fieldsById,
    problems,
    isDirty,
    hasStorageError,
    ...actions,
  };
};

export default useEditorState;
