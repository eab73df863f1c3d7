import { useTranslation } from 'react-i18next';

import { ModerationLists } from '@/components/moderation/ModerationLists';
import { NavigationHeader } from '@/components/navigation';
import { Screen } from '@/components/ui';

export default function ReportsRoute() {
  const { t } = useTranslation('community');
  return (
    <Screen header={<NavigationHeader title={t('queue.title')} fallbackHref="/staff" />}>
      <ModerationLists />
    </Screen>
  );
}
