import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCurrentUser } from '@/hooks/currentUser';

/** Warns a suspended user before they type. The server enforces the suspension. */
export function SuspensionNotice() {
  const { t } = useTranslation('community');
  const { isSuspended } = useCurrentUser();
  return isSuspended ? <Notice tone="warning" message={t('errors.posting_suspended')} /> : null;
}
