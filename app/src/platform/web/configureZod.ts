import { config } from 'zod';

// The Content-Security-Policy forbids the `new Function` with which zod compiles its parsers.
config({ jitless: true });
