import { useTranslation } from 'react-i18next';

import { AuthorLine } from '@/components/community/AuthorLine';
import { ImageCarousel } from '@/components/community/ImageCarousel';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  confirmAction,
  InlineNote,
  Row,
  Stack,
  StackingRow,
  Text,
} from '@/components/ui';
import { showToast } from '@/design';
import { useRestoreContent, useSetUserSuspended } from '@/hooks/moderation';
import type { ReportedContentResponse } from '@/network/generated';
import { REPORT_REASONS } from '@/validation/posts';

import { useDeletePrompt } from './useDeletePrompt';

function ReasonList({ reasons }: { reasons: string[] }) {
  const { t } = useTranslation('community');
  return (
    <Stack gap="xs">
      {[...new Set(reasons)].map((reason) => {
        const code = REPORT_REASONS.find((knownCode) => knownCode === reason);
        const label = code ? t(`report.reasons.${code}`) : reason;
        const reportCount = reasons.filter((otherReason) => otherReason === reason).length;
        const text = reportCount > 1 ? `${label} × ${reportCount}` : label;
        return <InlineNote key={reason} icon="flag" color="danger" text={text} />;
      })}
    </Stack>
  );
}

function SuspendButton({ content }: { content: ReportedContentResponse }) {
  const { t } = useTranslation('community');
  const { id, displayName: name, isStaff } = content.author;
  const setSuspended = useSetUserSuspended(id);

  async function promptSuspend() {
    const isConfirmed = await confirmAction({
      title: t('suspension.title', { name }),
      message: t('suspension.message'),
      confirmLabel: t('suspension.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setSuspended.mutate(true);
  }

  if (isStaff) return null;
  if (content.isAuthorSuspended) return <Badge tone="neutral" label={t('suspension.badge')} />;
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('suspension.confirm')}
      loading={setSuspended.isPending}
      onPress={promptSuspend}
    />
  );
}

export function ReportedContentCard({ content }: { content: ReportedContentResponse }) {
  const { t } = useTranslation('community');
  const restoreContent = useRestoreContent(content);
  const { promptDelete, isDeleting } = useDeletePrompt(content);
  return (
    <Card>
      <Row wrap>
        <Badge
          tone={content.hidden ? 'danger' : 'warning'}
          icon={content.hidden ? 'eye-off' : 'eye'}
          label={t(content.hidden ? 'queue.hidden' : 'queue.visible')}
        />
        <Badge tone="neutral" label={t(`kind.${content.kind}`)} />
      </Row>
      <StackingRow gap="md">
        <Stack flex>
          <AuthorLine content={content} />
        </Stack>
        <SuspendButton content={content} />
      </StackingRow>
      <Card variant="inset" padding="md">
        {content.body !== '' && <Text>{content.body}</Text>}
        <ImageCarousel images={content.images} />
      </Card>
      <ReasonList reasons={content.reasons} />
      <ButtonRow>
        <Button
          flex
          size="small"
          variant="dangerTinted"
          label={t('queue.remove')}
          loading={isDeleting}
          onPress={promptDelete}
        />
        <Button
          flex
          size="small"
          label={t(content.hidden ? 'queue.restore' : 'queue.keep')}
          loading={restoreContent.isPending}
          onPress={() =>
            restoreContent.mutate(undefined, { onSuccess: () => showToast(t('queue.reviewed')) })
          }
        />
      </ButtonRow>
    </Card>
  );
}
