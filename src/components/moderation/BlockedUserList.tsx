import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Text } from '@/components/ui';
import { showToast } from '@/design';
import { useBlockedUserList, useSetUserBlocked } from '@/hooks/moderation';
import type { Author } from '@/network/generated';

import { RestrictedUserRow } from './RestrictedUserRow';

function BlockedUserRow({ user }: { user: Author }) {
  const { t } = useTranslation('community');
  const { mutate, isPending } = useSetUserBlocked(user.id);
  const onSuccess = () => showToast(t('block.undone', { name: user.displayName }));
  return (
    <RestrictedUserRow
      user={user}
      action={{
        label: t('block.undo'),
        loading: isPending,
        onPress: () => mutate(false, { onSuccess }),
      }}
    />
  );
}

export function BlockedUserList() {
  const { t } = useTranslation('community');
  const query = useBlockedUserList();
  return (
    <PagedList
      query={query}
      data={query.data}
      gap="sm"
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        query.data?.length ? <Text variant="caption">{t('block.explanation')}</Text> : undefined
      }
      renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
      empty={
        <EmptyState picture="family" title={t('block.emptyTitle')} message={t('block.empty')} />
      }
    />
  );
}
