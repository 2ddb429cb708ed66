import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';

export type ShowToast = (message: string, tone?: 'success' | 'error' | 'info') => void;

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ToastContext = createContext<ShowToast | null>(null);
export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext);
}
