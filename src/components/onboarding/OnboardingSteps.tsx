import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { useSignOutPrompt } from '@/components/settings/useSignOutPrompt';
import { useCurrentUser } from '@/hooks/currentUser';

import { ConsentStep } from './ConsentStep';
import { DisplayNameStep } from './DisplayNameStep';

/** The steps that an account needs before it can be used. Going back signs out. */
export function OnboardingSteps() {
  const { t } = useTranslation('auth');
  const { hasRequiredConsents } = useCurrentUser();
  const promptSignOut = useSignOutPrompt();
  const header = (
    <NavigationHeader
      title={t('onboarding.header')}
      step={{ current: hasRequiredConsents ? 2 : 1, total: 2 }}
      onBack={promptSignOut}
    />
  );
  return hasRequiredConsents ? (
    <DisplayNameStep header={header} />
  ) : (
    <ConsentStep header={header} />
  );
}
