import { LIMITS, Refusal } from '#rules';
import { PUBLIC } from '#platform/http/guard.js';
import { uploadOf } from './originals.js';

const URL = '/installations/:id/originals/:position';
const VERSION = '1.0.0';
const MEDIA_TYPE = 'application/offset+octet-stream';

async function agreeOnVersion({ method, headers }, reply) {
  reply.header('tus-resumable', VERSION);
  if (method === 'OPTIONS' || (headers['tus-resumable'] ?? VERSION) === VERSION) return;
  reply.header('tus-version', VERSION);
  throw new Refusal('wrong_protocol', `Use tus ${VERSION}.`);
}

// The headers that guard a page mean nothing without a body, and a weak link would pay for them with every chunk.
function answer(reply, status, headers) {
  for (const name of reply.raw.getHeaderNames()) if (name !== 'connection') reply.raw.removeHeader(name);
  return reply.code(status).headers(headers).send();
}

// A dead link would otherwise hold up the server's stop, and a live one resumes.
function cutAtStop(app) {
  const bodies = new Set();
  app.addHook('onRequest', async ({ raw: body }, reply) => {
    if (body.destroyed) return;
    bodies.add(body);
    reply.raw.once('close', () => bodies.delete(body));
  });
  app.addHook('preClose', async () => {
    for (const body of bodies) if (!body.complete) body.destroy();
  });
}

/** The core of tus 1.0, for the originals that a record has announced. It needs a scope of its own, to read raw bodies. */
export function tusRoutes(app, platform, params) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, body, done) => done());
  app.addHook('onRequest', agreeOnVersion);
  cutAtStop(app);
  const described = (description) => ({ schema: { params, description } });

  app.options(URL, { config: PUBLIC, ...described('The version of tus.') }, (request, reply) =>
    answer(reply, 204, { 'tus-version': VERSION, 'tus-max-size': LIMITS.photoBytes }),
  );

  app.head(URL, described('Gives `Upload-Offset` and `Upload-Length`.'), async (request, reply) => {
    const { offset, length } = await uploadOf(platform, request.account, request.params).state();
    return answer(reply, 200, { 'upload-offset': offset, 'upload-length': length });
  });

  app.patch(URL, described(`Adds a body of type \`${MEDIA_TYPE}\` at \`Upload-Offset\`.`), async (request, reply) => {
    const { 'content-type': type, 'content-length': size, 'upload-offset': from } = request.headers;
    if (type !== MEDIA_TYPE) throw new Refusal('wrong_media_type', `Send the bytes as ${MEDIA_TYPE}.`);
    if (!/^\d+$/.test(from)) throw new Refusal('bad_request', 'Upload-Offset must be a whole number of bytes.');
    const upload = uploadOf(platform, request.account, request.params);
    // Browsers send a cut request again by themselves. By tus alone, all of that repeat would be wasted.
    const mayOverlap = request.headers['upload-overlap'] === 'skip';
    const offset = await upload.append(Number(from), request.raw, { size: size && Number(size), mayOverlap });
    return answer(reply, 204, { 'upload-offset': offset });
  });
}
