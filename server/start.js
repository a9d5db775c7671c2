import { LIMITS } from '@route-manager/core/limits';
import { MINUTE, SECOND } from '@route-manager/core/time';
import Fastify, { LogController } from 'fastify';
import { buildApp } from './app.js';
import { UsageError } from './util/errors.js';
import { sendError } from './http/error-reply.js';
import { loggerOptions } from './http/logging.js';
import { createServices } from './services.js';

const SHUTDOWN_GRACE_MS = 20 * SECOND;
// A phone gives up after 15 s without progress, so by now it has begun again on another connection.
const STALL_MS = 30 * SECOND;

// Ends a connection that went quiet part of the way through a request or a reply, but spares one that is only waiting
// for the server, such as an event stream.
function endIfStalled(socket) {
  if (!this.req.complete || socket.writableLength > 0) socket.destroy();
}

async function listen(app, { port, host }) {
  try {
    await app.listen({ port, host, backlog: 4096, listenTextResolver: () => `Listening on ${host}` });
  } catch (error) {
    if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
    throw new UsageError(`Can't listen on ${host}:${port} (${error.code}). Set PORT and HOST to a free address.`);
  }
}

/**
 * Starts the server and gives `{ app, services, url, close }`.
 *
 * `plugins` are more routes, each `async (app, services)`. `prepare(app)` runs before any route is added, so its hooks
 * apply to all of them. With `runJobs: false`, timed work runs only through `services.jobs.run`.
 */
export async function startApp({ config, now, mailer, plugins, prepare, checkReplies, runJobs = true, logStream }) {
  let isOver = false;
  const app = Fastify({
    logger: loggerOptions(config, { stream: logStream, isMuted: () => isOver }),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.jsonBodyBytes,
    // Long enough for the largest photo on a very slow link.
    requestTimeout: 30 * MINUTE,
    connectionTimeout: STALL_MS,
    frameworkErrors: sendError,
  });
  app.server.prependListener('request', (_request, response) => response.on('timeout', endIfStalled));
  const localUrl = () => `http://localhost:${app.server.address()?.port ?? config.port}`;
  const publicUrl = () => config.publicUrl ?? localUrl();
  const services = await createServices({ config, log: app.log, publicUrl, now, mailer });

  let closing;
  async function shutDown() {
    // Requests in flight finish. A connection is dropped as soon as it falls idle, or when the grace runs out.
    const idle = setInterval(() => app.server.closeIdleConnections(), 50);
    const grace = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearInterval(idle);
    clearTimeout(grace);
    await services.jobs.close();
    // What still runs is work for callers who have gone. It fails as the database closes, which is no fault.
    isOver = true;
    await services.close();
  }
  const close = () => (closing ??= shutDown());

  try {
    await prepare?.(app);
    await buildApp(app, services, { plugins, checkReplies });
    await listen(app, config);
  } catch (error) {
    await close();
    throw error;
  }
  if (runJobs) services.jobs.start();
  return { app, services, url: localUrl(), close };
}
