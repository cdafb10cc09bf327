import pinoHttp from 'pino-http';

/** Logs the route pattern and no URL or header, because both can hold a token or a code. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ id: request.id, method: request.method }),
      res: (response) => ({ status: response.statusCode, route: response.req.route?.path }),
      // A PostgreSQL error's other fields quote row values.
      err: (error) => ({ stack: error.stack, code: error.code, cause: error.cause?.message }),
    },
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
