import type { ReactNode } from 'react';

import { Stack, Text } from '@/components/ui';

interface StepIntroductionProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
}

export function StepIntroduction({ picture, title, subtitle }: StepIntroductionProps) {
  return (
    <Stack align="center" gap="sm" padding="sm">
      {picture}
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {subtitle}
      </Text>
    </Stack>
  );
}
