import { create } from 'zustand';

import { i18n } from '@/i18n';

interface ConfirmationOptions {
  title: string;
  /** Names what will happen or be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  id: number;
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationRequest = create<ConfirmationRequest | null>(() => null);

let requestCount = 0;

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationRequest.getState()?.resolve(isConfirmed);
  useConfirmationRequest.setState(null, true);
}

/** Opens the confirmation sheet. Resolves to false when it is closed in any other way. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  requestCount += 1;
  return new Promise((resolve) => {
    useConfirmationRequest.setState({ ...options, id: requestCount, resolve }, true);
  });
}

export function confirmDeletion(
  texts: Pick<ConfirmationOptions, 'title' | 'message'>,
): Promise<boolean> {
  return confirmAction({ ...texts, confirmLabel: i18n.t('actions.delete'), isDestructive: true });
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('ui:discardTitle'),
    message: i18n.t('ui:discardMessage'),
    confirmLabel: i18n.t('ui:discard'),
    cancelLabel: i18n.t('ui:keepEditing'),
    isDestructive: true,
  });
}
