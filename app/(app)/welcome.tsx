import { useTranslation } from 'react-i18next';

import { StepIntroduction } from '@/components/auth/StepIntroduction';
import { EmptyPicture } from '@/components/illustrations';
import { useGoBack } from '@/components/navigation';
import { StartChoices } from '@/components/onboarding/StartChoices';
import { Button, ScrollScreen, Stack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/currentUser';

export default function WelcomeRoute() {
  const { t } = useTranslation('auth');
  const { displayName } = useCurrentUser();
  const goBack = useGoBack();
  return (
    <ScrollScreen>
      <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <StepIntroduction
          picture={<EmptyPicture name="family" />}
          title={t('welcome.title', { name: displayName })}
          subtitle={t('welcome.subtitle')}
        />
        <StartChoices />
        <Button variant="plain" label={t('welcome.skip')} onPress={goBack} />
      </Stack>
    </ScrollScreen>
  );
}
