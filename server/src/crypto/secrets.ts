import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@mesura/domain/invites';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Generates a random code that a person can read and type. */
export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}
