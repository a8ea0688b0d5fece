import * as templatesApi from '../api/templates';
import { hasSameContent } from '../domain/formEditor/content';
import { captureErrorCode } from './expectedErrors';
import { refreshCaches } from './refresh';
import { createUserThunk } from './userScope';

/**
 * @typedef {object} TemplateDraft Unsaved work in the form editor.
 * @property {object} template The server's working copy that the edits are based on.
 * @property {object | null} publishedVersion
 * @property {object} content The edited attributes.
 */

const createLatestDrafts = () => new Map();

/** A null `draft` removes the stored one. A write that a later one has superseded is skipped. */
const writeDraft = (scope, templateId, draft) => {
  const latestDrafts = scope.getInstance(createLatestDrafts);
  latestDrafts.set(templateId, draft);

  return scope.runExclusive(async () => {
    if (latestDrafts.get(templateId) !== draft) {
      return;
    }
    const { templateDrafts } = scope.storage;
    await (draft
      ? templateDrafts.writeMany({ [templateId]: draft })
      : templateDrafts.removeMany([templateId]));
  });
};

export const storeTemplateDraft = createUserThunk(writeDraft);

/** Resolves to the drafts by template id, after pending writes. */
export const readTemplateDrafts = createUserThunk(scope =>
  scope.runExclusive(
    async () => (await scope.storage.templateDrafts.readAll()).values,
  ),
);

/** A thunk that changes a template on the server and then starts a refresh of the cached list. */
const createChangeThunk = sendChange =>
  createUserThunk(async (scope, argument) => {
    const result = await sendChange(scope, argument);
    refreshCaches(scope);
    return result;
  });

export const createTemplate = createChangeThunk(({ api }, content) =>
  templatesApi.createTemplate(api, content),
);

export const fetchTemplate = createUserThunk(({ api }, templateId) =>
  templatesApi.getTemplate(api, templateId),
);

/**
 * Saves a TemplateDraft. Resolves to `{ workingCopy, isConflict }`, where `workingCopy` is the
 * server's. With `isConflict`, someone else changed the content and nothing was saved.
 */
export const saveTemplate = createChangeThunk(async ({ api }, draft) => {
  const { content } = draft;
  const sendContent = async ({ template, publishedVersion }) => ({
    isConflict: false,
    workingCopy: {
      publishedVersion,
      template: await templatesApi.updateTemplate(api, {
        ...content,
        templateId: template.id,
        baseUpdatedAt: template.updatedAt,
      }),
    },
  });

  try {
    return await sendContent(draft);
  } catch (error) {
    if (error.code !== 'edit_conflict') {
      throw error;
    }
  }

  // A status change, or a save of ours whose response was lost, also advances updatedAt.
  const workingCopy = await templatesApi.getWorkingCopy(api, draft.template.id);
  const isOverwriteSafe = [draft.template, content].some(known =>
    hasSameContent(known, workingCopy.template),
  );
  return isOverwriteSafe
    ? sendContent(workingCopy)
    : { workingCopy, isConflict: true };
});

export const publishTemplate = createChangeThunk(({ api }, template) =>
  templatesApi.publishTemplate(api, {
    templateId: template.id,
    baseUpdatedAt: template.updatedAt,
  }),
);

export const archiveTemplate = createChangeThunk(({ api }, templateId) =>
  templatesApi.archiveTemplate(api, templateId),
);

export const restoreTemplate = createChangeThunk(({ api }, templateId) =>
  templatesApi.restoreTemplate(api, templateId),
);

export const deleteTemplate = createChangeThunk(async (scope, templateId) => {
  await templatesApi.deleteTemplate(scope.api, templateId);
  await captureErrorCode(writeDraft(scope, templateId, null));
});
