// The built pages. A file with a content hash in its name is cached for good; any other is checked each time.
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { refusal } from '../util/errors.js';

const DIST = path.resolve(import.meta.dirname, '../../dist');
const PAGE = { config: { access: 'public' }, schema: { hide: true } };
const HASHED = /^assets\/.*[-.][\w-]{8,}\.\w+$|^_expo\/static\//;

export default async function pageRoutes(app) {
  await app.register(fastifyStatic, {
    root: DIST,
    serve: false,
    cacheControl: false,
    preCompressed: true,
    dotfiles: 'ignore',
  });

  function send(reply, page, file) {
    if (file.includes('\0') || file.split(/[/\\]/).some((part) => part.startsWith('.'))) throw refusal.notFound('file');
    reply.header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(`${page}/${file}`);
  }

  app.get('/', PAGE, (_request, reply) => reply.redirect('/console/'));

  for (const page of ['console', 'driver', 'route-map']) {
    app.get(`/${page}`, PAGE, (_request, reply) => reply.redirect(`/${page}/`));
    app.get(`/${page}/*`, PAGE, ({ params }, reply) =>
      send(reply, page, path.extname(params['*']) ? params['*'] : 'index.html'),
    );
  }

  // Outside /driver/, so that an app on a home screen opens it in a browser view that can be closed.
  app.get('/privacy', PAGE, (_request, reply) => send(reply, 'driver', 'privacy.html'));

  app.get('/t/assets/*', PAGE, ({ params }, reply) => send(reply, 'tracking', `assets/${params['*']}`));
  app.get('/t/*', PAGE, (_request, reply) => reply.sendFile('tracking/index.html'));
}
