import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useSheet from '../../../components/sheets/useSheet';
import { showErrorToast, showToast } from '../../../components/Toast';
import AppError from '../../../domain/AppError';
import { INVALID_SETTING } from '../../../domain/formEditor/problems';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { publishTemplate, saveTemplate } from '../../../sync/templateEditing';
import { useEditor } from '../EditorContext';

/** Saving and publishing, with the sheets that they open. */
const useTemplateSaving = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const editor = useEditor();
  const conflictSheet = useSheet();
  const problemSheet = useSheet();
  const publishSheet = useSheet();
  const { content } = editor;
  const problemCodes = Object.values(editor.problems);

  const handleError = ({ code, fieldErrors }) => {
    if (code === 'template_invalid') {
      editor.setServerProblems(fieldErrors);
      problemSheet.open();
    } else {
      showErrorToast(
        fieldErrors?.allowedGroupIds ? 'template_group_deleted' : code,
      );
    }
  };

  /** Saves over the given working copy. Resolves to the saved template, or to null on a conflict. */
  const saveContent = async ({ template, publishedVersion }) => {
    if (!isOnline) {
      throw new AppError(
        'offline',
        `cannot save templateId=${template.id} offline`,
      );
    }
    if (!content.name.trim()) {
      throw new AppError(
        'template_name_missing',
        `templateId=${template.id} has an empty name`,
      );
    }

    const { workingCopy, isConflict } = await dispatch(
      saveTemplate({ template, publishedVersion, content }),
    );
    if (isConflict) {
      conflictSheet.open(workingCopy);
      return null;
    }
    editor.markSaved(workingCopy, content);
    return workingCopy.template;
  };

  const [saveDraft, isSaving] = useAsyncAction(
    async (baseWorkingCopy = editor) => {
      if (problemCodes.includes(INVALID_SETTING)) {
        problemSheet.open({ onlyCode: INVALID_SETTING });
      } else if (await saveContent(baseWorkingCopy)) {
        showToast(t('formEditor.draftSaved'));
      }
    },
    { onError: handleError },
  );

  const [publishDraft, isPublishing] = useAsyncAction(
    async () => {
      await publishSheet.close();
      const savedTemplate = await saveContent(editor);
      if (!savedTemplate) {
        return;
      }

      const template = await dispatch(publishTemplate(savedTemplate));
      const { name, fields, consentNotice, version } = template;
      editor.markSaved(
        {
          template,
          publishedVersion: { name, fields, consentNotice, version },
        },
        content,
      );
      showToast(t('formEditor.publish.done', { version }));
    },
    { onError: handleError },
  );

  const reviewDraft = () =>
    problemCodes.length > 0 ? problemSheet.open() : publishSheet.open();

  return {
    saveDraft,
    isSaving,
    reviewDraft,
    publishDraft,
    isPublishing,
    conflictSheet,
    problemSheet,
    publishSheet,
  };
};

export default useTemplateSaving;
