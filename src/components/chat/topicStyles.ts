import { useTranslation } from 'react-i18next';

import { SERVICE_STYLES, type IconName } from '@/components/ui';
import type { Tone } from '@/design';
import { CHAT_TOPICS } from '@/domain/chat';
import type { ChatTopic } from '@/network/generated';

export const TOPIC_STYLES: Record<ChatTopic, { icon: IconName; tone: Tone }> = {
  booking: { icon: 'calendar', tone: 'primary' },
  grooming: SERVICE_STYLES.grooming,
  hotel: SERVICE_STYLES.hotel,
  other: { icon: 'chatbubble-ellipses', tone: 'neutral' },
};

export function useTopicOptions() {
  const { t } = useTranslation('chat');
  return CHAT_TOPICS.map((value) => ({ value, label: t(`topics.${value}`) }));
}
