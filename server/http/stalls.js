// Ends a connection whose other side has gone quiet part of the way through sending a request or reading a reply.
import { SECOND } from '@route-manager/core/time';

// A phone gives up after 15 s without progress, so by now it has begun again on another connection.
const STALL_MS = 30 * SECOND;

// Listening for the timeout is what spares a request that is only waiting for the server, such as an event stream.
function endIfStalled(socket) {
  if (!this.req.complete || socket.writableLength > 0) socket.destroy();
}

export function endStalls(server) {
  server.timeout = STALL_MS;
  server.prependListener('request', (_request, response) => response.on('timeout', endIfStalled));
}
