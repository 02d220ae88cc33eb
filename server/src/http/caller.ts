import type { Role } from '@mesura/domain/contract';
import type { Instant } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';

/** The authenticated user of a request. */
export interface Caller {
  userId: string;
  role: Role;
  name: string;
  email: string;
  language: Language;
  tokenHash: Buffer;
  /** Always `null` for a patient. */
  subscriptionEndsAt: Instant | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}
