import type { PropsWithChildren } from 'react';

export function NotificationProvider({ children }: PropsWithChildren) {
  return children;
}
