import helmet from 'helmet';

const SELF = "'self'";

/** Pages load nothing from another origin, and no reply is cached unless its route says so. */
export function sendSecurityHeaders(app) {
  const setHeaders = helmet({
    // The defaults upgrade every request to HTTPS, which breaks a server on a depot's own network.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        mediaSrc: [SELF, 'data:', 'blob:'],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, 'data:', 'blob:'],
        workerSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('cache-control', 'no-store');
    reply.raw.setHeader('x-robots-tag', 'noindex');
    setHeaders(request.raw, reply.raw, done);
  });
}
