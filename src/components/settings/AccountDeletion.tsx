import { useTranslation } from 'react-i18next';

import { StepIntroduction } from '@/components/auth/StepIntroduction';
import { DogIllustration } from '@/components/illustrations';
import { NavigationHeader } from '@/components/navigation';
import { Button, confirmAction, ListCard, Notice, ScrollScreen, showToast } from '@/components/ui';
import { sizes } from '@/design';
import { useDeleteAccount } from '@/hooks/currentUser';
import { isClientError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';

import { SettingsRow } from './SettingsRow';

const CONSEQUENCES = [
  { name: 'dogs', icon: 'paw', tone: 'warning' },
  { name: 'bookings', icon: 'calendar', tone: 'hotel' },
  { name: 'rewards', icon: 'ticket', tone: 'success' },
  { name: 'posts', icon: 'chatbubbles', tone: 'primary' },
] as const;

export function AccountDeletion() {
  const { t } = useTranslation('settings');
  const {
    mutate: deleteAccount,
    isPending,
    error,
  } = useDeleteAccount(() => showToast(t('deletion.done')));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount();
  }

  return (
    <ScrollScreen
      header={<NavigationHeader title={t('deletion.title')} fallbackHref="/settings" />}
      footer={
        <>
          {isClientError(error) && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            variant="danger"
            label={t('deletion.action')}
            loading={isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <StepIntroduction
        picture={<DogIllustration expression="hungry" size={sizes.avatarLarge} />}
        title={t('deletion.heading')}
        subtitle={t('deletion.intro')}
      />
      <ListCard>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.description`)}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
