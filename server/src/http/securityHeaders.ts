import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

/** react-native-web adds its rules through the CSSOM to an empty `<style>` element; this is the hash of "". */
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

// Built once here, whereas @fastify/helmet builds it again for each request.
const helmetMiddleware = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", EMPTY_STYLE_HASH],
      // A report is printed from a frame that shows its blob.
      frameSrc: ['blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'self'"],
    },
  },
});

export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  helmetMiddleware(request.raw, reply.raw, (error) => done(error as Error | undefined));
};
