import { LIMITS } from '@route-manager/core/limits';
import { z } from 'zod';
import { sendInPieces } from '../orders/long-reply.js';
import { importOrders } from './import-orders.js';
import { createReader } from './reader.js';
import { sendWithProgress } from './reply.js';
import { importOptions, importShape } from './shapes.js';
import { TEMPLATE } from './template.js';

export default async function orderImportRoutes(app, services) {
  const reader = createReader();
  app.addHook('onClose', reader.close);

  // Browsers label a .csv file in several ways, and on Windows as an Excel one, so the label is not read.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);

  app.get(
    '/orders/import/template',
    { config: { access: 'planner' }, schema: { tags: ['orders'], summary: 'A CSV file to fill in' } },
    (_request, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="orders.csv"')
        .send(TEMPLATE),
  );

  app.post(
    '/orders/import',
    {
      bodyLimit: LIMITS.importBytes,
      config: { access: 'planner', documentedBody: z.string().describe("The file's bytes, in any common encoding") },
      schema: {
        tags: ['orders'],
        summary: 'Import or preview orders from a CSV or .xlsx file. Safe to repeat',
        consumes: ['text/csv', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
        querystring: importOptions,
        response: { 200: importShape },
      },
    },
    async ({ user, query: { progress, ...options }, body = Buffer.alloc(0) }, reply) => {
      const run = (onProgress) =>
        importOrders(services, reader, { ...options, orgId: user.orgId, bytes: body, onProgress });
      return progress ? sendWithProgress(reply, run) : sendInPieces(reply, await run(() => {}), 'rows');
    },
  );
}
