import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts its children in a background render, so that the rest of the screen is drawn first. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}
