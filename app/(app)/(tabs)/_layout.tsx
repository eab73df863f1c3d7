import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { MainTabBar } from '@/components/navigation';
import { useIsStaff } from '@/hooks/currentUser';
import { useStaffChatUnreadCount } from '@/hooks/unreadCounts';

export default function MainTabsLayout() {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const unreadChatCount = useStaffChatUnreadCount();
  return (
    <Tabs tabBar={(props) => <MainTabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={{ title: t('tabs.home') }} />
      <Tabs.Screen name="booking" options={{ title: t('tabs.booking') }} />
      <Tabs.Screen name="diary" options={{ title: t('tabs.diary') }} />
      <Tabs.Screen name="meadow" options={{ title: t('tabs.meadow') }} />
      <Tabs.Screen name="community" options={{ title: t('tabs.community') }} />
      <Tabs.Protected guard={isStaff}>
        <Tabs.Screen
          name="staff"
          options={{ title: t('tabs.staff'), tabBarBadge: unreadChatCount || undefined }}
        />
      </Tabs.Protected>
    </Tabs>
  );
}
