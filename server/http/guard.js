// Every route states who may call it, in `config.access`. One that does not stops the server from starting.
import { refusal } from '../util/errors.js';

export const ACCESS = {
  public: null,
  user: ['driver', 'planner', 'admin'],
  driver: ['driver'],
  planner: ['planner', 'admin'],
  admin: ['admin'],
};

/** `const route = routeOptions('fleet')` gives `route(access, summary, schema)`, the options of a call listed under that tag. */
export const routeOptions = (tag) => (access, summary, schema) => ({
  config: { access },
  schema: { tags: [tag], summary, ...schema },
});

export const bearerToken = (request) => request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];

export function guardRoutes(app, userOfSession) {
  app.decorateRequest('user', null);

  const admit = (roles) => async (request) => {
    const token = bearerToken(request);
    request.user = token && (await userOfSession(token));
    if (!request.user) throw refusal.signedOut();
    if (!roles.includes(request.user.role)) throw refusal.forbidden(roles);
  };

  app.addHook('onRoute', (route) => {
    const roles = ACCESS[route.config?.access];
    if (roles === undefined) throw new Error(`${route.method} ${route.url} does not state its access`);
    if (roles) route.onRequest = [admit(roles), route.onRequest ?? []].flat();
  });
}
