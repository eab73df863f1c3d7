import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation';
import { FloatingActionButton, Screen, SegmentedControl } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useIsStaff } from '@/hooks/currentUser';
import type { Board } from '@/network/generated';

import { BoardFeed } from './BoardFeed';
import { FriendsFeed } from './FriendsFeed';

export function CommunityBoards() {
  const { t } = useTranslation(['community', 'common']);
  const router = useRouter();
  const isStaff = useIsStaff();
  const [board, setBoard] = useState<Board>('friends');
  const isFriends = board === 'friends';
  const isVisitorPost = isFriends && isStaff;
  const openForm = () =>
    router.push(isVisitorPost ? '/staff/visitor-post' : `/posts/new?board=${board}`);

  return (
    <Screen
      header={<TabHeader title={t('common:tabs.community')} />}
      floatingAction={
        <FloatingActionButton
          icon={isFriends ? 'camera' : 'create'}
          label={t(
            isVisitorPost ? 'form.visitorTitle' : isFriends ? 'friends.write' : 'board.write',
          )}
          onPress={openForm}
        />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl<Board>
          value={board}
          onChange={setBoard}
          options={[
            { value: 'friends', label: t('friends.title') },
            { value: 'community', label: t('board.title') },
          ]}
        />
      </View>
      {isFriends ? <FriendsFeed onWrite={openForm} /> : <BoardFeed onWrite={openForm} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
