// The three built pages. A file with a content hash in its name is cached for good; any other is checked each time.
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

  for (const page of ['console', 'driver']) {
    app.get(`/${page}`, PAGE, (_request, reply) => reply.redirect(`/${page}/`));
    app.get(`/${page}/*`, PAGE, ({ params }, reply) =>
      send(reply, page, path.extname(params['*']) ? params['*'] : 'index.html'),
    );
  }

  app.get('/t/assets/*', PAGE, ({ params }, reply) => send(reply, 'tracking', `assets/${params['*']}`));
  app.get('/t/*', PAGE, (_request, reply) => reply.sendFile('tracking/index.html'));
}
