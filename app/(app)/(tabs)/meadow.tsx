import { useTranslation } from 'react-i18next';

import { MeadowSkeleton } from '@/components/meadow/MeadowSkeleton';
import { MeadowView } from '@/components/meadow/MeadowView';
import { TabHeader } from '@/components/navigation';
import { QueryView, ScrollScreen } from '@/components/ui';
import { useMeadow } from '@/hooks/meadow';

export default function MeadowRoute() {
  const { t } = useTranslation();
  const query = useMeadow();
  if (query.data) return <MeadowView meadow={query.data} />;
  return (
    <ScrollScreen header={<TabHeader title={t('tabs.meadow')} />}>
      <QueryView query={query} skeleton={<MeadowSkeleton />}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
