import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** Mounts its children in a background render after its own, so that the rest of the screen is drawn first. */
export function Deferred({ children }: PropsWithChildren) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted && children;
}
