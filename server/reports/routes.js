import { Readable } from 'node:stream';
import { dateRange } from '@route-manager/core/schemas/report';
import { findOrg } from '../accounts/orgs.js';
import { routeOptions } from '../http/guard.js';
import { stopsFile } from './stops-file.js';

export default async function reportRoutes(app, { db }) {
  app.get(
    '/reports/stops.csv',
    routeOptions('reports')('planner', "A row for each stop of these dates, with times in the org's zone", {
      querystring: dateRange,
      produces: ['text/csv'],
    }),
    async ({ user, query }, reply) => {
      const file = stopsFile(db, await findOrg(db, user.orgId), query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('Content-Disposition', `attachment; filename="stops-${query.from}-to-${query.to}.csv"`)
        .send(Readable.from(file, { objectMode: false }));
    },
  );
}
