import helmet from 'helmet';

function pagePolicy({ tileUrl, publicUrl }) {
  const tiles = tileUrl ? [new URL(tileUrl.replace('{s}', '*')).origin] : [];
  return {
    // The sign-in popup must be able to reach the window that opened it.
    crossOriginOpenerPolicy: false,
    // Tile servers ask for the origin; no path or query ever leaves.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...tiles],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: publicUrl?.startsWith('https:') ? [] : null,
      },
    },
  };
}

/** A page's headers come to some 800 bytes, so they go only with what a browser can open: a public read. */
export function addSecurityHeaders(app, config) {
  // Built once: Fastify's helmet plugin would build it again for every request.
  const forPages = helmet(pagePolicy(config));
  const forData = helmet.xContentTypeOptions();
  app.addHook('onRequest', (request, reply, done) => {
    const mayBePage = request.method !== 'POST' && request.routeOptions.config.public;
    (mayBePage ? forPages : forData)(request.raw, reply.raw, done);
  });
}
