import type { Actor } from '../audit/auditEntries';
import { ApiError, type ErrorDefinition } from '../http/errors';

const NOT_AUTHOR: ErrorDefinition = {
  status: 403,
  code: 'not_author',
  message: { en: 'Only the person who wrote this can change it.', es: 'Solo quien lo escribió puede cambiarlo.' },
};

/** Text that arrived with a transfer keeps its author's name, so the new nutritionist cannot change it. */
export function assertAuthor(actor: Actor, { authorId }: { authorId: string | null }): void {
  if (authorId !== actor.userId) {
    throw new ApiError(NOT_AUTHOR);
  }
}
