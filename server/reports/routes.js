import { Readable } from 'node:stream';
import { dateRange } from '@route-manager/core/schemas/report';
import { findOrg } from '../accounts/orgs.js';
import { stopsFile } from './stops-file.js';

export default async function reportRoutes(app, { db }) {
  app.get(
    '/reports/stops.csv',
    {
      config: { access: 'planner' },
      schema: {
        tags: ['reports'],
        summary: "A row for each stop of these dates, with times in the org's zone",
        querystring: dateRange,
        produces: ['text/csv'],
      },
    },
    async ({ user, query }, reply) => {
      const file = stopsFile(db, await findOrg(db, user.orgId), query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('Content-Disposition', `attachment; filename="stops-${query.from}-to-${query.to}.csv"`)
        .send(Readable.from(file, { objectMode: false }));
    },
  );
}
