import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, confirmAction, IconButton, InlineNote, Row, Stack, Text } from '@/components/ui';
import { playHaptic, sizes, spacing, useIsNarrowScreen } from '@/design';
import { useRecordDose, useUndoDose, type DoseTarget } from '@/hooks/care';
import { useFormatters } from '@/i18n/useFormatters';
import type { DoseRecordResponse } from '@/network/generated';

/** With less room than this for the text, the button moves to a line of its own. */
const MIN_TEXT_WIDTH = 90;

/** Returns a function that says who gave a dose and when. */
export function useDescribeRecord(): (record: DoseRecordResponse) => string {
  const { t } = useTranslation('care');
  const { formatTime } = useFormatters();
  return function describeRecord({ givenByName, givenAt }) {
    const time = formatTime(givenAt);
    return givenByName
      ? t('doses.givenBy', { name: givenByName, time })
      : t('doses.givenAt', { time });
  };
}

function UndoButton({ record, title }: { record: DoseRecordResponse; title: string }) {
  const { t } = useTranslation('care');
  const undoing = useUndoDose();

  async function requestUndo() {
    const isConfirmed = await confirmAction({
      title: t('doses.undoTitle'),
      message: t('doses.undoMessage', { title, time: record.time }),
      confirmLabel: t('doses.undo'),
      isDestructive: true,
    });
    if (isConfirmed) undoing.mutate(record.id);
  }

  return (
    <IconButton
      icon="arrow-undo-outline"
      variant="plain"
      label={t('doses.undoLabel', { title, time: record.time })}
      loading={undoing.isPending}
      onPress={requestUndo}
    />
  );
}

interface DoseRowProps {
  dose: DoseTarget;
  title: string;
  instructions?: string;
  record: DoseRecordResponse | null | undefined;
  leading?: ReactNode;
  /** Shown under the title while the dose has not been given. */
  note?: ReactNode;
  canRecord: boolean;
}

export function DoseRow({
  dose,
  title,
  instructions,
  record,
  leading,
  note,
  canRecord,
}: DoseRowProps) {
  const { t } = useTranslation('care');
  const describeRecord = useDescribeRecord();
  const { fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const recording = useRecordDose();
  const timeLabel = !leading && (
    <Text variant="figure" color={record ? 'textSecondary' : 'primary'} style={styles.time}>
      {dose.time}
    </Text>
  );
  return (
    <Row gap="md" wrap justify="flex-end" style={styles.row}>
      {leading}
      {!isNarrowScreen && timeLabel}
      <Stack gap="xxs" style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        {isNarrowScreen && timeLabel}
        <Text variant="bodyStrong">{title}</Text>
        {instructions ? <Text variant="caption">{instructions}</Text> : null}
        {record ? (
          <InlineNote icon="checkmark-circle" color="success" text={describeRecord(record)} />
        ) : (
          note
        )}
      </Stack>
      {record?.canUndo && <UndoButton record={record} title={title} />}
      {!record && canRecord && (
        <Button
          label={t('doses.give')}
          aria-label={t('doses.giveLabel', { title, time: dose.time })}
          variant="tinted"
          size="small"
          loading={recording.isPending}
          onPress={() => recording.mutate(dose, { onSuccess: () => playHaptic('success') })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xl,
    alignContent: 'center',
    paddingVertical: spacing.md,
  },
  time: { minWidth: sizes.control, flexShrink: 0 },
});
