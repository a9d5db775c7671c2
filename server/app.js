// The HTTP application: what applies to every request, then each subject's routes.
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import authRoutes from './accounts/auth-routes.js';
import orgRoutes from './accounts/org-routes.js';
import passkeyRoutes from './accounts/passkey-routes.js';
import { userOfSession } from './accounts/sessions.js';
import userRoutes from './accounts/user-routes.js';
import fleetRoutes from './fleet/routes.js';
import { correctDeviceClock } from './http/device-clock.js';
import { replyWithErrors } from './http/error-reply.js';
import { guardRoutes } from './http/guard.js';
import { sendSecurityHeaders } from './http/headers.js';
import healthRoutes from './http/health.js';
import { describeApi } from './http/openapi.js';
import pageRoutes from './http/pages.js';
import { useSchemas } from './http/schemas.js';
import learningRoutes from './learning/routes.js';
import liveRoutes from './live/routes.js';
import mailRoutes from './mail/routes.js';
import mapRoutes from './maps/routes.js';
import importRoutes from './order-import/routes.js';
import orderRoutes from './orders/routes.js';
import { checkAcknowledged } from './phone/receipts.js';
import driverRoutes from './phone/routes.js';
import orderEditRoutes from './plans/order-routes.js';
import planRoutes from './plans/routes.js';
import proofRoutes from './proofs/routes.js';
import pushRoutes from './push/routes.js';
import reportRoutes from './reports/routes.js';
import { handOut } from './services.js';
import customerRoutes from './tracking/routes.js';

// Each subject's routes, and the parts that they are handed.
const SUBJECTS = [
  [healthRoutes],
  [authRoutes],
  [passkeyRoutes],
  [orgRoutes],
  [userRoutes],
  [fleetRoutes],
  [mapRoutes, 'maps'],
  [orderRoutes, 'maps'],
  [orderEditRoutes, 'maps', 'record', 'timelines', 'tracking'],
  [proofRoutes, 'files'],
  [importRoutes, 'maps', 'record'],
  [planRoutes, 'maps', 'record', 'timelines', 'tracking', 'plans'],
  [driverRoutes, 'record', 'timelines'],
  [customerRoutes, 'tracking'],
  [pushRoutes],
  [learningRoutes],
  [mailRoutes, 'mail'],
  [liveRoutes, 'maps', 'record', 'timelines', 'tracking', 'mail'],
  [reportRoutes],
  [pageRoutes],
];

export async function buildApp(app, services, { plugins = [], checkReplies = false }) {
  useSchemas(app, { checkReplies });
  replyWithErrors(app);
  sendSecurityHeaders(app);
  correctDeviceClock(app, services);
  guardRoutes(app, (token) => userOfSession(services, token));
  checkAcknowledged(app, services);
  await app.register(compress, { encodings: ['gzip'], threshold: 2048, globalDecompression: false });
  await app.register(rateLimit, { global: false });
  await describeApi(app);
  for (const [routes, ...parts] of SUBJECTS)
    await app.register(async (scope) => routes(scope, handOut(services, parts)));
  for (const routes of plugins) await app.register(async (scope) => routes(scope, services));
}
