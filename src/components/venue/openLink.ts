import { openURL } from 'expo-linking';

import { showToast } from '@/design';
import { i18n } from '@/i18n';
import type { PhoneContact } from '@/network/generated';

/** `label` names the target in the toast that appears when no app can open `url`. */
export async function openLink(url: string, label: string): Promise<void> {
  try {
    await openURL(url);
  } catch {
    showToast(i18n.t('venue:cannotOpenLink', { target: label }), 'error');
  }
}

export function callPhone({ number, displayNumber }: PhoneContact): Promise<void> {
  return openLink(`tel:${number}`, displayNumber);
}
