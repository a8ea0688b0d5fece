import { v4 as generateUuid } from 'uuid';
import { buildPageResponse, buildResponse } from '../responses';

export const buildWidget = attributes => ({
  id: generateUuid(),
  orgId: generateUuid(),
  title: 'Store visits',
  templateId: generateUuid(),
  metric: 'count',
  chart: 'number',
  targetDirection: 'atLeast',
  ...attributes,
});

/** Every widget counts all submissions, unless a test gives it `values`. */
const buildValues = (data, widget) => ({
  from: '2027-03-01',
  to: '2027-03-07',
  isAvailable: true,
  value: data.submissionsById.size,
  points: [],
  unit: '',
  target: widget.target ?? null,
  ...widget.values,
});

export default {
  'GET /dashboards/values': ({ data }) =>
    buildPageResponse(
      data.widgets.map(widget => ({
        widget,
        values: buildValues(data, widget),
      })),
    ),

  'GET /dashboards/{widget_id}/values': ({ data, pathParams: [id] }) =>
    buildResponse(
      buildValues(
        data,
        data.widgets.find(widget => widget.id === id),
      ),
    ),

  'POST /dashboards/preview': ({ data, body }) =>
    buildResponse(buildValues(data, body)),

  'POST /dashboards': ({ data, body }) => {
    data.widgets.push(buildWidget(body));
    return { status: 201, data: data.widgets.at(-1) };
  },
};
