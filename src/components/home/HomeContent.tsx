import { HomeMediaSection } from '@/components/media/HomeMediaSection';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { StampCard } from '@/components/rewards/StampCard';
import { Stack } from '@/components/ui';
import { PinnedAnnouncementCard } from '@/components/venue/PinnedAnnouncementCard';
import type { HomeResponse } from '@/network/generated';

import { DogStrip } from './DogStrip';
import { HomeShortcuts } from './HomeShortcuts';
import { UpcomingSection } from './UpcomingSection';

export function HomeContent({ home }: { home: HomeResponse }) {
  const hasDogs = home.dogs.length > 0;
  return (
    <Stack gap="lg">
      <StampCard card={home.stampCard} />
      {home.announcement && <PinnedAnnouncementCard announcement={home.announcement} />}
      <HomeMediaSection media={home.media} />
      {home.upcomingBookings.length > 0 && <NotificationPermissionNotice reason="media" />}
      {hasDogs && <UpcomingSection home={home} />}
      {hasDogs && <DogStrip dogs={home.dogs} />}
      <HomeShortcuts voucherCount={home.stampCard.activeVoucherCount} />
    </Stack>
  );
}
