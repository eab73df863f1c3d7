import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Row, Stack, Text, UserAvatar } from '@/components/ui';
import { sizes, spacing, useIsLargeText } from '@/design';
import { useNow } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { Author } from '@/network/generated';

export const AUTHOR_AVATAR_SIZE = sizes.avatarSmall + spacing.xs;

interface DatedContent {
  createdAt: string;
  editedAt?: string | null;
}

/** Returns text such as "5 min ago · edited". */
export function useContentAge({ createdAt, editedAt }: DatedContent): string {
  const { t } = useTranslation('community');
  const age = useFormatters().formatElapsedTime(createdAt, useNow());
  return editedAt ? t('editedAge', { age }) : age;
}

interface AuthorLineProps {
  content: DatedContent & { author: Author };
  /** Replaces the staff badge. */
  badgeLabel?: string;
  trailing?: ReactNode;
}

export function AuthorLine({ content, badgeLabel, trailing }: AuthorLineProps) {
  const { t } = useTranslation('community');
  const isLargeText = useIsLargeText();
  const { author } = content;
  const label = badgeLabel ?? (author.isStaff ? t('staffBadge') : undefined);
  return (
    <Row gap="md">
      <UserAvatar name={author.displayName} size={AUTHOR_AVATAR_SIZE} />
      <Stack gap="none" flex>
        <Row wrap={isLargeText}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {author.displayName}
          </Text>
          {label && (
            <View>
              <Badge label={label} />
            </View>
          )}
        </Row>
        <Text variant="caption">{useContentAge(content)}</Text>
      </Stack>
      {trailing}
    </Row>
  );
}
