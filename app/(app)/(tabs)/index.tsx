import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/navigation';
import { IconButton, ScrollScreen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/currentUser';

export default function HomeRoute() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { displayName } = useCurrentUser();
  const header = (
    <TabHeader title={displayName}>
      <IconButton
        icon="settings-outline"
        label={t('title')}
        onPress={() => router.push('/settings')}
      />
    </TabHeader>
  );
  return <ScrollScreen header={header} />;
}
