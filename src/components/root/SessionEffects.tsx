import { useLocaleSync } from '@/hooks/currentUser';
import { useChatEffects } from '@/hooks/effects/useChatEffects';
import { useDiaryEffects } from '@/hooks/effects/useDiaryEffects';
import { useMediaEffects } from '@/hooks/effects/useMediaEffects';
import { usePendingLink } from '@/hooks/effects/usePendingLink';

/** Runs the features' background work. It is a leaf, so its updates re-render no screen. */
export function SessionEffects() {
  usePendingLink();
  useLocaleSync();
  useDiaryEffects();
  useMediaEffects();
  useChatEffects();
  return null;
}
