import { useTranslation } from 'react-i18next';

import { ChatInbox } from '@/components/chat/ChatInbox';
import { NavigationHeader } from '@/components/navigation';
import { Screen } from '@/components/ui';

export default function ChatInboxRoute() {
  const { t } = useTranslation('chat');
  return (
    <Screen header={<NavigationHeader title={t('inbox.title')} fallbackHref="/staff" />}>
      <ChatInbox />
    </Screen>
  );
}
