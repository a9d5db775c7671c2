import { orgChanges } from '@route-manager/core/schemas/org';
import { z } from 'zod';
import { routeOptions } from '../http/guard.js';
import { orgShape, point } from '../http/shapes.js';
import { findOrg, updateOrg } from './orgs.js';

const route = routeOptions('org');
const response = {
  200: orgShape.extend({
    id: z.string(),
    trackingLinks: z.boolean(),
    depot: point.extend({ address: z.string().nullish() }).nullable(),
    emailTemplate: z.looseObject({}).nullable().describe('Null for the default template'),
    notificationChannel: z.literal('email'),
    mailConfigured: z.boolean().describe('False while the server has no SMTP_URL'),
    driverAppUrl: z.string().describe("The driver app's browser build"),
  }),
};

export default async function orgRoutes(app, services) {
  const describe = (org) => ({
    ...org,
    notificationChannel: 'email',
    mailConfigured: services.mailConfigured,
    driverAppUrl: `${services.publicUrl()}/driver/`,
  });

  app.get('/org', route('planner', "The org's settings", { response }), async ({ user }) =>
    describe(await findOrg(services.db, user.orgId)),
  );

  app.patch('/org', route('admin', 'Change settings', { body: orgChanges, response }), async ({ user, body }) =>
    describe(await updateOrg(services, user.orgId, body)),
  );
}
