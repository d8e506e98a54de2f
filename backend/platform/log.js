import pino from 'pino';

/** URLs, bodies and error messages can hold personal data, so only routes, codes and stack frames are logged. */
export const createLog = (config) =>
  pino({
    level: config.logLevel,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err: (error) => ({
        type: error.constructor?.name,
        code: error.code,
        routine: error.routine,
        frames: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
      }),
    },
    // Given an error and no message, pino would log the error's own message.
    hooks: {
      logMethod(args, write) {
        const error = args[0] instanceof Error ? args[0] : args[0]?.err;
        write.apply(this, error && (args[1] ?? error.message) === error.message ? [args[0], 'error'] : args);
      },
    },
  });
