import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui';
import { endSession } from '@/services/session';
import { countPendingWrites } from '@/services/signOutHandlers';

/** Returns a function that signs out after a confirmation, which warns about unsent writes. */
export function useSignOutPrompt(): () => Promise<void> {
  const { t } = useTranslation('settings');
  return async function promptSignOut() {
    const count = countPendingWrites();
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.pendingWrites', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await endSession();
  };
}
