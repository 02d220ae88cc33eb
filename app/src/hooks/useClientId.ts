import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** Returns an id that is stable for the life of a form, so that a retried create stores one record. */
export function useClientId(): string {
  return useState(() => generateUuid())[0];
}
