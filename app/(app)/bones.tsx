import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { BoneHistory } from '@/components/rewards/BoneHistory';
import { Screen } from '@/components/ui';

export default function BonesRoute() {
  const { t } = useTranslation('rewards');
  return (
    <Screen header={<NavigationHeader title={t('bones.title')} />}>
      <BoneHistory />
    </Screen>
  );
}
