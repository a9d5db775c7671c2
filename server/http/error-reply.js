// Turns whatever a request throws into `{ error: { code, message, details } }`.
import { isConnectionError } from '../db/portable.js';
import { diskFault } from '../util/disk.js';
import { megabytes, Refusal, refusal } from '../util/errors.js';

export function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return refusal.tooLarge('The body', megabytes(request.routeOptions.bodyLimit));
  }
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_request', error.message);
  request.log.error({ err: error, req: request }, 'A request failed');
  if (isConnectionError(error)) return refusal.unavailable('The database');
  if (diskFault(error)) return refusal.storage(diskFault(error));
  return new Refusal(500, 'internal', 'The server failed to handle this request. Try again.');
}

export const errorBody = ({ code, message, details }) => ({ error: { code, message, details } });

export function sendError(error, request, reply) {
  const refused = toRefusal(error, request);
  if (refused.statusCode === 429) reply.header('retry-after', refused.details?.retryAfterSec ?? 60);
  return reply.code(refused.statusCode).type('application/json').send(errorBody(refused));
}

export function replyWithErrors(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(refusal.notFound('page or call'), request, reply));
}
