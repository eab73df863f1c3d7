import { OnboardingSteps } from '@/components/onboarding/OnboardingSteps';
import { StageGuard } from '@/components/root/StageGuard';

export default function OnboardingRoute() {
  return (
    <StageGuard stage="onboarding">
      <OnboardingSteps />
    </StageGuard>
  );
}
