import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { sizes } from '@/design';
import { useCurrentUser } from '@/hooks/currentUser';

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
  return SECTIONS.map(({ name, tone, links }) => (
    <Section key={name} title={t(name)}>
      <ListCard>
        {links
          .filter((link) => isAdmin || link.name !== 'team')
          .map((link) => (
            <ListRow
              key={link.name}
              title={t(link.name)}
              leading={<IconTile icon={link.icon} tone={tone} size={sizes.avatarSmall} />}
              onPress={() => router.push(link.href)}
            />
          ))}
      </ListCard>
    </Section>
  ));
}
