import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { StaffMenu } from '@/components/staff/StaffMenu';
import { ScrollScreen } from '@/components/ui';

export default function StaffMenuRoute() {
  const { t } = useTranslation('staff');
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('menu.title')} fallbackHref="/staff" />}
      gap="xl"
    >
      <StaffMenu />
    </ScrollScreen>
  );
}
