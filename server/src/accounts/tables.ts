import type { Role } from '@mesura/domain/contract';
import type { Language } from '@mesura/domain/language';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface AccountTables {
  users: {
    id: Generated<string>;
    role: Role;
    email: string;
    name: string;
    passwordHash: string;
    language: Language;
    createdAt: Timestamp;
  };
  sessions: { tokenHash: Buffer; userId: string; lastUsedAt: Timestamp };
  passwordResets: { userId: string; codeHash: Buffer; expiresAt: Timestamp; attemptCount: number };
}
