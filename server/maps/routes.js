// The street map. It is public, since the customer's page has no sign-in and the data is OpenStreetMap's.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { z } from 'zod';
import { refusal } from '../util/errors.js';
import { point } from '../http/shapes.js';
import { MAX_ZOOM } from './tiles/kinds.js';

const gunzip = promisify(zlib.gunzip);
const config = { access: 'public' };
const whole = z.coerce.number().int().min(0);

const mapShape = z.object({
  bounds: z.array(z.number()).length(4).describe('West, south, east and north of every road'),
  centre: point.describe('Where the roads are densest'),
  tiles: z.string().describe('The path of a vector tile, with {z}, {x} and {y} to fill in'),
  maxZoom: z.number(),
});

export default async function mapRoutes(app, { maps }) {
  app.get(
    '/map',
    {
      config,
      schema: { tags: ['Map'], summary: 'The imported map', response: { 200: z.object({ map: mapShape.nullable() }) } },
    },
    () => {
      const map = maps.current();
      if (!map) return { map };
      const { id, bounds, centre } = map;
      return { map: { bounds, centre, tiles: `/map/tiles/{z}/{x}/{y}?v=${id}`, maxZoom: MAX_ZOOM } };
    },
  );

  app.get(
    '/map/tiles/:z/:x/:y',
    {
      config,
      compress: false,
      schema: {
        tags: ['Map'],
        summary: 'A vector tile of the street map',
        params: z.object({ z: whole.max(MAX_ZOOM), x: whole, y: whole }),
        querystring: z.object({ v: z.string().optional().describe('Names the import, so that browsers may keep it') }),
      },
    },
    async ({ params, query, headers }, reply) => {
      const map = maps.current();
      if (!map || Math.max(params.x, params.y) >= 2 ** params.z) throw refusal.notFound('map tile');
      const tile = await maps.tile(params);
      reply.type('application/vnd.mapbox-vector-tile').header('vary', 'accept-encoding');
      if (query.v === map.id) reply.header('cache-control', 'public, max-age=31536000, immutable');
      if (!/\bgzip\b/.test(headers['accept-encoding'])) return reply.send(await gunzip(tile));
      return reply.header('content-encoding', 'gzip').send(tile);
    },
  );
}
