import { useTranslation } from 'react-i18next';

import { BlockedUserList } from '@/components/moderation/BlockedUserList';
import { NavigationHeader } from '@/components/navigation';
import { Screen } from '@/components/ui';

export default function BlockedUsersRoute() {
  const { t } = useTranslation('community');
  return (
    <Screen header={<NavigationHeader title={t('block.listTitle')} fallbackHref="/settings" />}>
      <BlockedUserList />
    </Screen>
  );
}
