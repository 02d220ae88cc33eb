import { createContext } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): unknown };
}

export interface OverlayActions {
  /** Resolves to true when the user confirms. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  showToast(toast: ToastContent): void;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);

export function useOverlay(): OverlayActions {
  return useRequiredContext(OverlayActionsContext, 'OverlayProvider');
}
