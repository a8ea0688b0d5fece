import { getTemplateVersion } from '../api/templates';
import {
  getLatestVersionReference,
  getVersionKey,
  selectTemplateVersion,
  templateVersionsStored,
} from '../store/templateVersionsSlice';
import { createUserThunk } from './userScope';

export const listPublishedVersions = templates =>
  templates
    .filter(template => template.status === 'published')
    .map(getLatestVersionReference);

const cacheTemplateVersion = async (scope, reference) => {
  if (selectTemplateVersion(scope.getState(), reference)) {
    return;
  }

  const versionsByKey = {
    [getVersionKey(reference)]: await getTemplateVersion(scope.api, reference),
  };
  await scope.runExclusive(async () => {
    await scope.storage.templateVersions.writeMany(versionsByKey);
    scope.dispatch(templateVersionsStored(versionsByKey));
  });
};

export const cacheTemplateVersions = (scope, references) => {
  const uniqueReferences = new Map(
    references.map(reference => [getVersionKey(reference), reference]),
  );
  return Promise.all(
    [...uniqueReferences.values()].map(reference =>
      cacheTemplateVersion(scope, reference),
    ),
  );
};

export const loadTemplateVersion = createUserThunk(cacheTemplateVersion);

export const removeUnusedVersions = async (storage, usedReferences) => {
  const usedKeys = new Set(usedReferences.map(getVersionKey));
  const storedKeys = await storage.templateVersions.listIds();
  await storage.templateVersions.removeMany(
    storedKeys.filter(key => !usedKeys.has(key)),
  );
};
