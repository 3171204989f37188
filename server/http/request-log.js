/** Logs the route's pattern, never the address, which can hold an answer link. */
export function installRequestLog(app, { log }) {
  app.addHook('onResponse', (request, reply, done) => {
    const level = request.method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    if (log.isLevelEnabled(level)) {
      log[level](
        {
          method: request.method,
          route: request.routeOptions.url ?? null,
          status: reply.statusCode,
          ms: Math.round(reply.elapsedTime),
          userId: request.caller?.user?.id,
          workspaceId: request.caller?.workspace?.id,
        },
        'request',
      );
    }
    done();
  });
}
