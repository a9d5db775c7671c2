import { z } from 'zod';
import { byId, isoTime, proofShape, stopShape } from '../http/shapes.js';
import { stopDetail } from './detail.js';
import { reopenStop } from './reopen.js';

const codes = z.array(z.string());
const happened = z.object({ id: z.string(), at: isoTime, attempt: z.number(), userName: z.string() });
const detail = stopShape.extend({
  flags: z.array(z.enum(['moved', 'cancelled', 'postponed', 'reopened', 'two_drivers', 'already_delivered'])),
  events: z.array(
    happened.extend({
      type: z.enum(['checkin', 'outcome', 'checkout', 'reopen']),
      status: z.string().nullable(),
      reason: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
  scans: z.array(happened.extend({ code: z.string(), matched: z.boolean() })),
  scanResult: z.object({ matched: codes, unexpected: codes, missing: codes }),
  proofs: z.array(proofShape),
  proofUploading: z.number().describe('Proofs that the outcome names and that have not arrived'),
  otherAttempts: z
    .array(stopShape.pick({ id: true, status: true, outcomeAt: true }))
    .describe("The order's other stops"),
  notifications: z.array(z.looseObject({ kind: z.string(), status: z.string() })),
  trackingUrl: z.string().nullable(),
});
const route = (summary) => ({
  config: { access: 'planner' },
  schema: { tags: ['stops'], summary, params: byId, response: { 200: detail } },
});

export default async function stopRoutes(app, services) {
  app.get('/stops/:id', route('A stop with its order, history, scans, proof, emails and link'), ({ user, params }) =>
    stopDetail(services, user.orgId, params.id),
  );

  app.post('/stops/:id/reopen', route('Put a stop back to Pending'), async ({ user, params }) => {
    await reopenStop(services, user, params.id);
    return stopDetail(services, user.orgId, params.id);
  });
}
