import { useTranslation } from 'react-i18next';

import { VenueDoseList } from '@/components/care/VenueDoseList';
import { NavigationHeader } from '@/components/navigation';
import { QueryView, ScrollScreen } from '@/components/ui';
import { useVenueDoses } from '@/hooks/care';

export default function VenueDosesRoute() {
  const { t } = useTranslation('care');
  const query = useVenueDoses();
  return (
    <ScrollScreen header={<NavigationHeader title={t('doses.title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>{(doses) => <VenueDoseList doses={doses} />}</QueryView>
    </ScrollScreen>
  );
}
