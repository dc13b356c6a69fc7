import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

export const securityHeaders = (isHttps: boolean): FastifyHelmetOptions => ({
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
