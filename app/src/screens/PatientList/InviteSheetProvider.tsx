import { createContext, type PropsWithChildren, useCallback, useState } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { InviteSheet } from './InviteSheet';

const OpenInviteSheetContext = createContext<(() => void) | null>(null);

/** Holds the sheet above both layouts of the list, so that rotating a tablet keeps what was typed. */
export function InviteSheetProvider({ children }: PropsWithChildren) {
  const [isOpen, setIsOpen] = useState(false);
  const openInviteSheet = useCallback(() => setIsOpen(true), []);
  return (
    <OpenInviteSheetContext value={openInviteSheet}>
      {children}
      {isOpen && <InviteSheet onClose={() => setIsOpen(false)} />}
    </OpenInviteSheetContext>
  );
}

export function useOpenInviteSheet(): () => void {
  return useRequiredContext(OpenInviteSheetContext, 'InviteSheetProvider');
}
