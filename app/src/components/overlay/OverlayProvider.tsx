import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast } from './Toast';
import { type Confirmation, type OverlayActions, OverlayActionsContext, type ToastContent } from './useOverlay';

interface OverlayState {
  overlays: ReactNode;
  hasDialog: boolean;
  hostIds: string[];
  registerHost(hostId: string): () => void;
}

const OverlayStateContext = createContext<OverlayState | null>(null);

/** Gives the dialog and the toast to the topmost modal to render, because iOS presents a modal only from that one. */
export function useOverlayHost(isVisible: boolean): { overlays: ReactNode; isCovered: boolean } {
  const hostId = useId();
  const { overlays, hasDialog, hostIds, registerHost } = useRequiredContext(OverlayStateContext, 'OverlayProvider');
  useEffect(() => (isVisible ? registerHost(hostId) : undefined), [isVisible, hostId, registerHost]);
  const isTopHost = hostIds.at(-1) === hostId;
  return { overlays: isTopHost ? overlays : null, isCovered: hasDialog || (hostIds.includes(hostId) && !isTopHost) };
}

export function OverlayProvider({ children }: PropsWithChildren) {
  const [hostIds, setHostIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<(Confirmation & { onAnswer(isConfirmed: boolean): void }) | null>(null);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const actions = useMemo<OverlayActions>(
    () => ({
      askConfirmation: (confirmation) =>
        new Promise<boolean>((resolve) => setDialog({ ...confirmation, onAnswer: resolve })).finally(() =>
          setDialog(null),
        ),
      showToast: setToast,
    }),
    [],
  );

  const overlays = (
    <>
      {toast && <Toast content={toast} onDismiss={dismissToast} />}
      {dialog && <ConfirmationDialog {...dialog} />}
    </>
  );
  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{ overlays, hasDialog: dialog !== null, hostIds, registerHost }}>
        {children}
      </OverlayStateContext>
      {hostIds.length === 0 && overlays}
    </OverlayActionsContext>
  );
}
