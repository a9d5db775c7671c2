import { DAY } from '@route-manager/core/time';
import { z } from 'zod';
import { findOrg } from '../accounts/orgs.js';
import { isoTime } from '../http/shapes.js';
import { findLearned } from '../timelines/models.js';
import { dateIn } from '../util/org-time.js';
import { ACCURACY_DAYS, summarize } from './accuracy.js';

const average = (meaning) => z.number().nullable().describe(`${meaning}. Null with no forecasts.`);
const accuracyShape = z.object({
  days: z.number(),
  learnedAt: isoTime.nullable(),
  routes: z.number(),
  promises: z.number().describe('Visits whose customer was promised a slot at dispatch'),
  promisesKept: z.number().describe('Those that began inside it, whatever a later update said'),
  forecasts: z.number().describe('One for each stop still to come, at dispatch and in each quarter of an hour'),
  errorMin: average('The average miss, in minutes'),
  coverage: average('The share of arrivals inside the 80% range'),
});

export default async function learningRoutes(app, { db, now }) {
  app.get(
    '/eta/accuracy',
    {
      config: { access: 'planner' },
      schema: { tags: ['tracking'], summary: "How the org's recent ETAs turned out", response: { 200: accuracyShape } },
    },
    async ({ user }) => {
      const { timezone } = await findOrg(db, user.orgId);
      const { scores = {}, learnedAt = null } = (await findLearned(db, user.orgId, ['scores', 'learnedAt'])) ?? {};
      const from = dateIn(timezone, now() - ACCURACY_DAYS * DAY);
      const recent = Object.entries(scores).flatMap(([date, score]) => (date >= from ? [score] : []));
      return { days: ACCURACY_DAYS, learnedAt, ...summarize(recent) };
    },
  );
}
