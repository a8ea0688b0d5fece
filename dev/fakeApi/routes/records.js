import { buildLayoutsByVersion } from '../../../src/domain/dataViews/columns';
import {
  countByDay,
  filterSubmissions,
  listClusters,
} from '../../../src/domain/dataViews/localSubmissions';
import { sortSubmissions } from '../../../src/domain/dataViews/sorting';
import { matchesQuery } from '../../../src/domain/text';
import { buildPageResponse, buildResponse } from '../responses';

const listMatches = ({ data, body }) =>
  filterSubmissions(
    [...data.submissionsById.values()],
    body,
    data.organisation.timeZone,
  );

const listVersions = (data, templateId) =>
  data.templateVersions
    .filter(version => version.templateId === templateId)
    .reverse();

const buildHit = submission => ({
  id: submission.id,
  templateId: submission.templateId,
  templateName: submission.templateName,
  authorId: submission.authorId,
  authorName: submission.authorName,
  title: submission.title,
  status: submission.status,
  createdAt: submission.createdAt,
  deletedAt: submission.deletedAt,
  titleSegments: [{ text: submission.title, isMatch: true }],
  authorSegments: [{ text: submission.authorName, isMatch: false }],
  excerpts: [],
});

export default {
  'POST /data-views/rows': request => {
    const { data, body } = request;
    const layouts = buildLayoutsByVersion(listVersions(data, body.templateId));
    return buildPageResponse(
      sortSubmissions(listMatches(request), body, layouts),
    );
  },

  'POST /data-views/count': request =>
    buildResponse({ count: listMatches(request).length }),

  'POST /data-views/days': request =>
    buildPageResponse(
      countByDay(listMatches(request), request.data.organisation.timeZone),
    ),

  'POST /data-views/clusters': request =>
    buildPageResponse(listClusters(listMatches(request))),

  'GET /data-views/versions': ({ data, query }) =>
    buildPageResponse(listVersions(data, query.templateId)),

  'GET /search': ({ data, query }) =>
    buildPageResponse(
      [...data.submissionsById.values()]
        .filter(({ title }) => matchesQuery(title, query.q))
        .map(buildHit)
        .reverse(),
    ),
};
