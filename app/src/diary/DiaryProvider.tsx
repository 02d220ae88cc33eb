import type { PropsWithChildren } from 'react';

export function DiaryProvider({ children }: PropsWithChildren) {
  return children;
}
