import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { buildErrorResponse, buildResponse } from '../responses';

const getProgress = ({ id, receivedBytes }) => ({ id, receivedBytes });

const hasDeclaredChecksum = ({ parts, sha256 }) =>
  createHash('sha256').update(Buffer.concat(parts)).digest('hex') === sha256;

const withMedia = handleRequest => request => {
  const media = request.data.mediaById.get(request.pathParams[0]);
  return media
    ? handleRequest(media, request)
    : buildErrorResponse(404, 'not_found');
};

export default {
  'POST /media': ({ data: { mediaById }, body }) => {
    body.items
      .filter(({ id }) => !mediaById.has(id))
      .forEach(item =>
        mediaById.set(item.id, { ...item, receivedBytes: 0, parts: [] }),
      );
    return buildResponse({
      items: body.items.map(({ id }) => getProgress(mediaById.get(id))),
    });
  },

  'PUT /media/{media_id}/content': withMedia((media, { body, query }) => {
    if (query.offset === media.receivedBytes) {
      media.parts.push(Buffer.from(body));
      media.receivedBytes += body.byteLength;
    }
    if (media.receivedBytes === media.bytes && !hasDeclaredChecksum(media)) {
      Object.assign(media, { receivedBytes: 0, parts: [] });
      return buildErrorResponse(422, 'media_checksum_mismatch');
    }
    return buildResponse(getProgress(media));
  }),

  'PUT /media/{media_id}/thumbnail': withMedia((media, { body }) => {
    media.poster = Buffer.from(body);
    return { status: 204, data: '' };
  }),

  'GET /media/{media_id}/content': withMedia(media =>
    buildResponse(Buffer.concat(media.parts)),
  ),

  'GET /media/{media_id}/thumbnail': withMedia(media =>
    buildResponse(media.poster ?? Buffer.concat(media.parts)),
  ),
};
