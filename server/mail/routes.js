import { emailTemplate } from '@route-manager/core/schemas/email-template';
import { z } from 'zod';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { byId, done } from '../http/shapes.js';
import { previewEmail } from './preview.js';

export default async function mailRoutes(app, services) {
  app.post(
    '/org/email-preview',
    {
      config: { access: 'planner' },
      schema: {
        tags: ['org'],
        summary: 'The email that a template would make. Nothing is saved or sent',
        body: emailTemplate.extend({
          kind: z.enum(['dispatched', 'next'], 'must be dispatched or next').default('dispatched'),
        }),
        response: { 200: z.object({ subject: z.string(), text: z.string(), html: z.string() }) },
      },
    },
    async (request) => previewEmail(services, await findOrg(services.db, request.user.orgId), request.body),
  );

  app.post(
    '/notifications/:id/send-again',
    {
      config: { access: 'planner' },
      schema: {
        tags: ['stops'],
        summary: 'Queue a failed email again. It is written afresh, and dropped if it no longer applies',
        params: byId,
        response: { 200: done },
      },
    },
    async ({ user, params }) => {
      const { id } = await findOwned(services.db, 'notifications', user.orgId, params.id);
      await services.mail.sendAgain(id);
      return { ok: true };
    },
  );
}
