import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

/** Fastify's own plugin for Helmet would work the policy out again at every request. */
export function securityHeaders(isHttps: boolean): onRequestHookHandler {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // SQLite runs as WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}
