import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { BoneHistoryButton } from '@/components/rewards/BoneHistoryButton';
import { VoucherList } from '@/components/rewards/VoucherList';
import { Screen } from '@/components/ui';

export default function VouchersRoute() {
  const { t } = useTranslation('rewards');
  return (
    <Screen
      header={<NavigationHeader title={t('vouchers.title')} trailing={<BoneHistoryButton />} />}
    >
      <VoucherList />
    </Screen>
  );
}
