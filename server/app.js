// The HTTP application: what applies to every request, then each subject's routes.
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import authRoutes from './accounts/auth-routes.js';
import orgRoutes from './accounts/org-routes.js';
import passkeyRoutes from './accounts/passkey-routes.js';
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
import mailRoutes from './mail/routes.js';
import mapRoutes from './maps/routes.js';
import importRoutes from './order-import/routes.js';
import orderRoutes from './orders/routes.js';
import planRoutes from './plans/routes.js';
import proofRoutes from './proofs/routes.js';
import pushRoutes from './push/routes.js';
import driverRoutes from './stops/driver-routes.js';
import stopRoutes from './stops/planner-routes.js';
import trackingRoutes from './tracking/routes.js';

const SUBJECTS = [
  healthRoutes,
  authRoutes,
  passkeyRoutes,
  orgRoutes,
  userRoutes,
  fleetRoutes,
  orderRoutes,
  importRoutes,
  planRoutes,
  driverRoutes,
  stopRoutes,
  proofRoutes,
  pushRoutes,
  trackingRoutes,
  learningRoutes,
  mailRoutes,
  mapRoutes,
  pageRoutes,
];

export async function buildApp(app, services, { plugins = [], checkReplies = false }) {
  useSchemas(app, { checkReplies });
  replyWithErrors(app);
  sendSecurityHeaders(app);
  correctDeviceClock(app, services);
  guardRoutes(app, services);
  await app.register(compress, { encodings: ['gzip'], threshold: 2048, globalDecompression: false });
  await app.register(rateLimit, { global: false });
  await describeApi(app);
  for (const routes of [...SUBJECTS, ...plugins]) await app.register(async (scope) => routes(scope, services));
}
