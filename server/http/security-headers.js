import helmet from 'helmet';

const NONE = ["'none'"];

// A route that serves a page replaces the policy with one of its own.
const applyHelmet = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: NONE, frameAncestors: NONE, sandbox: [] },
  },
  // The company's other hosts are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

export function setSecurityHeaders(request, reply, done) {
  reply.header('cache-control', 'no-store');
  applyHelmet(request.raw, reply.raw, done);
}
