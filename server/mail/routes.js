import { emailTemplate } from '@route-manager/core/schemas/email-template';
import { z } from 'zod';
import { findOrg } from '../accounts/orgs.js';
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
}
