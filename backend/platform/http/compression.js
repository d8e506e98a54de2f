import compress from '@fastify/compress';

// Below these sizes, in bytes, a reply goes as it is. A single write's reply is small, and is on the hot path.
const READ_THRESHOLD = 1024;
const WRITE_THRESHOLD = 16_384;

/** Compresses large replies to signed-in users. Request bodies are never inflated, so their limits hold on the wire. */
export async function addCompression(app) {
  app.addHook('onRoute', (route) => {
    // A public reply may hold tokens, at which its compressed length would hint. The app's files come compressed.
    route.compress = !route.config?.public && { threshold: route.method === 'GET' ? READ_THRESHOLD : WRITE_THRESHOLD };
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
}
