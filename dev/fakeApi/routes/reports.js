import { Buffer } from 'node:buffer';
import { v4 as generateUuid } from 'uuid';
import {
  buildErrorResponse,
  buildPageResponse,
  buildResponse,
} from '../responses';

const PENDING = { status: 'pending', errorCode: null, fileUrl: null };

export const buildReadyReport = ({
  id = generateUuid(),
  ...attributes
} = {}) => ({
  id,
  orgId: generateUuid(),
  requestedBy: generateUuid(),
  templateId: generateUuid(),
  templateName: 'Store visit',
  from: '2027-03-01',
  to: '2027-03-31',
  format: 'pdf',
  layoutName: null,
  isScheduled: false,
  status: 'ready',
  errorCode: null,
  submissionCount: 5,
  bytes: 48000,
  fileUrl: `/reports/${id}/file`,
  createdAt: new Date().toISOString(),
  ...attributes,
});

const buildPdfResponse = () => buildResponse(Buffer.from('%PDF-1.4'));

const withReport =
  buildReportResponse =>
  ({ data, pathParams: [reportId] }) => {
    const report = data.reports.find(({ id }) => id === reportId);
    return report
      ? buildReportResponse(report)
      : buildErrorResponse(404, 'not_found');
  };

export default {
  'GET /reports': ({ data }) => buildPageResponse(data.reports),

  'POST /reports': ({ data, body: { templateId, from, to, format } }) => {
    data.reports.unshift(
      buildReadyReport({ templateId, from, to, format, ...PENDING }),
    );
    return { status: 201, data: data.reports[0] };
  },

  'GET /reports/{report_id}': withReport(buildResponse),

  'POST /reports/{report_id}/retry': withReport(report =>
    buildResponse(Object.assign(report, PENDING)),
  ),

  'GET /reports/{report_id}/file': withReport(buildPdfResponse),

  'GET /submissions/{submission_id}/pdf': buildPdfResponse,

  'GET /report-layouts': () => buildPageResponse([]),

  'GET /report-schedules': () => buildPageResponse([]),
};
