import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InlineNote, ListRow, Stack } from '@/components/ui';
import { spacing } from '@/design';

/** A `ListRow` that says so while its record has not reached the server. */
export function RecordRow({
  isPending,
  ...row
}: ComponentProps<typeof ListRow> & { isPending?: boolean }) {
  const { t } = useTranslation('diary');
  return (
    <Stack gap="none">
      <ListRow {...row} />
      {isPending && (
        <Stack style={styles.note}>
          <InlineNote icon="cloud-upload-outline" color="warning" text={t('notSynced')} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { marginTop: -spacing.xs, paddingBottom: spacing.md } });
