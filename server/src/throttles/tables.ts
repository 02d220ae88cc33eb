import type { Timestamp } from '../db/columns';

export interface ThrottleTables {
  throttles: { keyHash: Buffer; attemptCount: number; expiresAt: Timestamp };
}
