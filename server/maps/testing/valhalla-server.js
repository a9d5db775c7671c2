// Valhalla's HTTP interface on loopback, answered by the real Valhalla with the limits and settings that it ships with.
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { Actor } from '@valhallajs/valhallajs';
import PQueue from 'p-queue';

const ACTIONS = { '/route': 'route', '/locate': 'locate', '/sources_to_targets': 'matrix' };

/** `asked` lists the requests. Set `intercept(action, response)` to delay one, or to answer it yourself. */
export async function startValhallaServer(roadsFolder) {
  const config = JSON.parse(fs.readFileSync(new URL('../roads/valhalla-defaults.json', import.meta.url), 'utf8'));
  config.mjolnir.tile_dir = roadsFolder;
  const actor = new Actor(config);
  const oneAtATime = new PQueue({ concurrency: 1 });
  const valhalla = { asked: [] };

  const server = http.createServer(async (request, response) => {
    const [action, body] = [ACTIONS[request.url], await json(request)];
    valhalla.asked.push({ action, ...body, authorization: request.headers.authorization });
    await valhalla.intercept?.(action, response);
    if (response.writableEnded || response.destroyed) return;
    const reply = await oneAtATime
      .add(() => actor[action](body))
      .catch(({ code, message, httpCode }) => {
        response.statusCode = httpCode;
        return { error_code: code, error: message, status_code: httpCode };
      });
    response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(valhalla, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
