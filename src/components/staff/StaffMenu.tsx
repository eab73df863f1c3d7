import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CountBadge, IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { useCurrentUser } from '@/hooks/currentUser';
import { useReportedContentList } from '@/hooks/moderation';
import { useStaffChatUnreadCount } from '@/hooks/unreadCounts';

const SECTIONS = [
  {
    name: 'care',
    tone: 'success',
    links: [
      { name: 'upload', icon: 'camera', href: '/staff/upload' },
      { name: 'careLogs', icon: 'document-text', href: '/staff/care-logs' },
      { name: 'doses', icon: 'medkit', href: '/staff/doses' },
      { name: 'visitorPost', icon: 'paw', href: '/staff/visitor-post' },
    ],
  },
  {
    name: 'guests',
    tone: 'warning',
    links: [
      { name: 'customers', icon: 'people', href: '/staff/customers' },
      { name: 'chats', icon: 'chatbubbles', href: '/staff/chats' },
      { name: 'redeemVoucher', icon: 'ticket', href: '/staff/redeem-voucher' },
      { name: 'announcements', icon: 'megaphone', href: '/staff/announcements' },
      { name: 'reports', icon: 'flag', href: '/staff/reports' },
    ],
  },
  {
    name: 'settings',
    tone: 'primary',
    links: [
      { name: 'prices', icon: 'pricetag', href: '/staff/prices' },
      { name: 'venue', icon: 'storefront', href: '/staff/venue' },
      { name: 'capacity', icon: 'speedometer', href: '/staff/capacity' },
      { name: 'specialDates', icon: 'calendar', href: '/staff/special-dates' },
      { name: 'shop', icon: 'bag-handle', href: '/staff/shop' },
      { name: 'team', icon: 'id-card', href: '/staff/team' },
    ],
  },
] as const;

export function StaffMenu() {
  const { t } = useTranslation('staff', { keyPrefix: 'menu' });
  const isAdmin = useCurrentUser().role === 'admin';
  const pendingCounts: Record<string, number | undefined> = {
    chats: useStaffChatUnreadCount(),
    reports: useReportedContentList().data?.length,
  };

  function renderPendingCount(linkName: string) {
    const count = pendingCounts[linkName];
    return count ? <CountBadge count={count} /> : undefined;
  }

  return SECTIONS.map(({ name, tone, links }) => (
    <Section key={name} title={t(name)}>
      <ListCard>
        {links
          .filter((link) => isAdmin || link.name !== 'team')
          .map((link) => (
            <ListRow
              key={link.name}
              title={t(link.name)}
              subtitle={t(`descriptions.${link.name}`)}
              trailing={renderPendingCount(link.name)}
              leading={<IconTile icon={link.icon} tone={tone} />}
              onPress={() => router.push(link.href)}
            />
          ))}
      </ListCard>
    </Section>
  ));
}
