import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  /** For a destructive action, names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve(isConfirmed: boolean): void };

export const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Shows the confirmation dialog and resolves to the member's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  // The dialog is centred on the screen, where the keyboard would cover its buttons.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } });
  });
}
