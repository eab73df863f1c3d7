import type { IconName } from '@/components/ui';
import type { Tone } from '@/design';
import type { NotificationCategory } from '@/network/generated';

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  media: { icon: 'images', tone: 'success' },
  care: { icon: 'document-text', tone: 'primary' },
  booking: { icon: 'calendar', tone: 'hotel' },
  chat: { icon: 'chatbubble-ellipses', tone: 'primary' },
  health: { icon: 'medkit', tone: 'danger' },
  comment: { icon: 'chatbubbles', tone: 'success' },
  voucher: { icon: 'ticket', tone: 'warning' },
  family: { icon: 'people', tone: 'warning' },
  announcement: { icon: 'megaphone', tone: 'danger' },
  staff_booking: { icon: 'clipboard', tone: 'warning' },
  staff_chat: { icon: 'chatbubble-ellipses', tone: 'primary' },
};
