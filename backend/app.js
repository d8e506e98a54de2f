import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { CLOSE_CODES, LIMITS, MINUTE, Refusal } from '#rules';
import { addCompression } from '#platform/http/compression.js';
import { answerError, refuseInput } from '#platform/http/errors.js';
import { addGuard } from '#platform/http/guard.js';
import { addSecurityHeaders } from '#platform/http/headers.js';
import { addIdempotency } from '#platform/http/idempotency.js';
import { addRateLimits } from '#platform/http/rates.js';
import authRoutes from './features/auth/routes.js';
import batchRoutes from './features/batches/routes.js';
import dashboardRoutes from './features/dashboard/routes.js';
import geocodingRoutes from './features/geocoding/routes.js';
import installationRoutes from './features/installations/routes.js';
import dayRoutes from './features/installers/day-routes.js';
import installerRoutes from './features/installers/routes.js';
import jobRoutes from './features/jobs/routes.js';
import syncRoutes from './features/jobs/sync-routes.js';
import liveRoutes from './features/live/routes.js';
import meterRoutes from './features/meters/routes.js';
import notificationRoutes from './features/notifications/routes.js';
import organisationRoutes from './features/organisations/routes.js';
import setupRoutes from './features/setup/routes.js';
import systemRoutes from './features/system/routes.js';
import userRoutes from './features/users/routes.js';
import writeRoutes from './features/writes/routes.js';

const FEATURES = [
  systemRoutes,
  setupRoutes,
  authRoutes,
  userRoutes,
  organisationRoutes,
  batchRoutes,
  meterRoutes,
  geocodingRoutes,
  installationRoutes,
  jobRoutes,
  syncRoutes,
  installerRoutes,
  dayRoutes,
  dashboardRoutes,
  notificationRoutes,
  writeRoutes,
  liveRoutes,
];

/** Builds the HTTP app without listening. `extras` are further features, which run first. */
export async function buildApp(platform, { https, extras = [] } = {}) {
  const { config, log } = platform;
  const app = Fastify({
    https,
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: config.trustedProxy,
    // Long enough for three photos over a weak signal.
    requestTimeout: 5 * MINUTE,
    frameworkErrors: answerError,
    schemaErrorFormatter: refuseInput,
  });
  app.decorate('publicUrl', () => config.publicUrl ?? app.listeningOrigin);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(new Refusal('not_found', 'There is no such route.')));

  addSecurityHeaders(app, config);
  await addCompression(app);
  await app.register(multipart);
  await app.register(websocket, {
    options: { maxPayload: LIMITS.frameBytes, closeTimeout: 1000 },
    errorHandler: (error, socket) => socket.terminate(),
    preClose() {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE_CODES.restarting);
    },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Meter Tracker', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: { ...schema, security: route.route.config?.public ? [] : [{ accessToken: [] }] } };
    },
  });
  addGuard(app, platform, await addRateLimits(app, platform));
  addIdempotency(app);
  for (const feature of [...extras, ...FEATURES]) await feature(app, platform);
  return app;
}
