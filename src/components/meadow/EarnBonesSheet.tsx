import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, ServiceIcon, Sheet, Text } from '@/components/ui';
import type { MeadowRules } from '@/network/generated';

import { BoneAmount } from './BoneAmount';

interface EarnBonesSheetProps {
  missingBoneCount: number;
  rules: MeadowRules;
  onClose: () => void;
  /** Closes whatever lies under this sheet, before it navigates. */
  onNavigate?: () => void;
}

export function EarnBonesSheet({
  missingBoneCount,
  rules,
  onClose,
  onNavigate,
}: EarnBonesSheetProps) {
  const { t } = useTranslation('meadow');
  const router = useRouter();
  const openTab = (href: string) => {
    onClose();
    onNavigate?.();
    router.navigate(href);
  };
  return (
    <Sheet visible title={t('earn.title', { count: missingBoneCount })} onClose={onClose}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="paw" />}
          title={t('earn.stamp')}
          subtitle={t('earn.stampDetail')}
          trailing={<BoneAmount amount={rules.bonesPerStamp} variant="figure" />}
          onPress={() => openTab('/')}
        />
        <ListRow
          leading={<ServiceIcon service="daycare" />}
          title={t('earn.stay')}
          subtitle={t('earn.stayDetail')}
          trailing={<BoneAmount amount={rules.bonesPerCompletedStay} variant="figure" />}
          onPress={() => openTab('/booking')}
        />
      </ListCard>
      <Text color="textSecondary" align="center">
        {t('earn.free')}
      </Text>
    </Sheet>
  );
}
