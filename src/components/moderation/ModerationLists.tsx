import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, PagedList, SegmentedControl, SkeletonList } from '@/components/ui';
import { showToast, sizes, spacing } from '@/design';
import {
  useReportedContentList,
  useSetUserSuspended,
  useSuspendedUserList,
} from '@/hooks/moderation';
import type { Author } from '@/network/generated';

import { ReportedContentCard } from './ReportedContentCard';
import { RestrictedUserRow } from './RestrictedUserRow';

const SECTIONS = ['reports', 'suspended'] as const;

function ReportQueue() {
  const { t } = useTranslation('community');
  const query = useReportedContentList();
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonList hasBody />}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReportedContentCard key={item.id} content={item} />}
      empty={<EmptyState picture="done" title={t('queue.emptyTitle')} message={t('queue.empty')} />}
    />
  );
}

function SuspendedUserRow({ user }: { user: Author }) {
  const { t } = useTranslation('community');
  const { mutate, isPending } = useSetUserSuspended(user.id);
  const onSuccess = () => showToast(t('suspension.lifted', { name: user.displayName }));
  return (
    <RestrictedUserRow
      user={user}
      action={{
        label: t('suspension.lift'),
        loading: isPending,
        onPress: () => mutate(false, { onSuccess }),
      }}
    />
  );
}

function SuspendedUserList() {
  const { t } = useTranslation('community');
  const query = useSuspendedUserList();
  return (
    <PagedList
      query={query}
      data={query.data}
      gap="sm"
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SuspendedUserRow key={item.id} user={item} />}
      empty={<EmptyState picture="family" message={t('suspension.empty')} />}
    />
  );
}

export function ModerationLists() {
  const { t } = useTranslation('community');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reports');
  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl
          value={section}
          onChange={setSection}
          options={SECTIONS.map((value) => ({ value, label: t(`queue.sections.${value}`) }))}
        />
      </View>
      {section === 'reports' ? <ReportQueue /> : <SuspendedUserList />}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
