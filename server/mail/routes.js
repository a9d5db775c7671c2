import { emailTemplate } from '@route-manager/core/schemas/email-template';
import { z } from 'zod';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { routeOptions } from '../http/guard.js';
import { byId, done } from '../http/shapes.js';
import { Refusal } from '../util/errors.js';
import { previewEmail } from './compose.js';
import { NO_MAIL_SERVER } from './sender.js';

const route = routeOptions('email');
const TEST_EMAIL = {
  subject: 'Test email from Delivery Route Manager',
  text: 'You asked for this test in Settings. Your customers get their emails from the same sender.',
};

export default async function mailRoutes(app, services) {
  app.post(
    '/org/email-preview',
    route('planner', 'The email that a template would make. Nothing is saved or sent', {
      body: emailTemplate.extend({
        kind: z.enum(['dispatched', 'next'], 'must be dispatched or next').default('dispatched'),
      }),
      response: { 200: z.object({ subject: z.string(), text: z.string(), html: z.string() }) },
    }),
    async (request) => previewEmail(services, await findOrg(services.db, request.user.orgId), request.body),
  );

  app.post(
    '/org/test-email',
    route('admin', 'Send an email to your own address now', { response: { 200: z.object({ to: z.string() }) } }),
    async ({ user }) => {
      if (!services.mailConfigured) throw new Refusal(409, 'no_mail_server', NO_MAIL_SERVER);
      const { name } = await findOrg(services.db, user.orgId);
      await services.mail.sendNow(name, { ...TEST_EMAIL, to: user.email }).catch((error) => {
        throw new Refusal(409, 'mail_failed', `The email was not sent. ${error.message}`);
      });
      return { to: user.email };
    },
  );

  app.post(
    '/notifications/:id/send-again',
    route('planner', 'Queue a failed email again. It is written afresh, and dropped if it no longer applies', {
      params: byId,
      response: { 200: done },
    }),
    async ({ user, params }) => {
      const { id } = await findOwned(services.db, 'notifications', user.orgId, params.id);
      await services.mail.sendAgain(id);
      return { ok: true };
    },
  );
}
