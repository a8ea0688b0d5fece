import { fetchSession } from '../api/auth';
import { fetchDirectory } from '../api/directory';
import { fetchOwnSubmissions } from '../api/submissions';
import { fetchTemplates } from '../api/templates';
import { isRejectedForAccess } from '../domain/queue';
import { selectRecords } from '../store/queueSlice';
import { cacheBranding } from './branding';
import { applyErasures } from './erasures';
import { NOTIFICATION_RESOURCES } from './notifications/resources';
import { PLACE_RESOURCES } from './places/resources';
import { requeueRecords } from './records';
import { TASK_RESOURCES } from './tasks/resources';
import {
  cacheTemplateVersions,
  listPublishedVersions,
} from './templateVersions';

/**
 * Server data that is kept for offline use.
 *
 * @typedef {object} CachedResource
 * @property {string} name Its key in the caches slice.
 * @property {Function} fetchEntry `(api, { etag, userId })`, a conditional GET.
 * @property {Function} [cacheDependencies] `(scope, data)`, run at every refresh, before storing.
 * @property {Function} [onChanged] `(scope, data)`, run after new data is stored.
 */

const requeueAccessRejections = scope =>
  requeueRecords(scope, isRejectedForAccess);

/** @type {CachedResource} */
export const SESSION_RESOURCE = {
  name: 'session',
  fetchEntry: fetchSession,
  cacheDependencies: cacheBranding,
  onChanged: requeueAccessRejections,
};

/** @type {CachedResource[]} */
export const CACHED_RESOURCES = [
  {
    name: 'templates',
    fetchEntry: fetchTemplates,
    cacheDependencies: (scope, { items }) =>
      cacheTemplateVersions(scope, listPublishedVersions(items)),
    onChanged: requeueAccessRejections,
  },
  {
    name: 'submissions',
    fetchEntry: fetchOwnSubmissions,
    cacheDependencies: async (scope, { items }) => {
      const records = selectRecords(scope.getState()).filter(
        record => record.templateId,
      );
      await cacheTemplateVersions(scope, [...items, ...records]).finally(() =>
        applyErasures(scope, items),
      );
    },
  },
  { name: 'directory', fetchEntry: fetchDirectory },
  ...NOTIFICATION_RESOURCES,
  ...PLACE_RESOURCES,
  ...TASK_RESOURCES,
];
