import { HomeContent } from '@/components/home/HomeContent';
import { HomeGreeting } from '@/components/home/HomeGreeting';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { QueryView, ScrollScreen } from '@/components/ui';
import { useHome } from '@/hooks/home';

export default function HomeRoute() {
  const query = useHome();
  return (
    <ScrollScreen
      header={<HomeGreeting unreadCounts={query.data?.unreadCounts} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(home) => <HomeContent home={home} />}
      </QueryView>
    </ScrollScreen>
  );
}
