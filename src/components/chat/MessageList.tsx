import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';

import { ImageViewer } from '@/components/images/ImageViewer';
import { Notice, QueryView, Skeleton, SkeletonGroup, Spinner, Stack } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design';
import { useChatMessages, useChatThread, useThreadSync } from '@/hooks/chat';
import { usePendingMessages } from '@/hooks/chatOutbox';
import { useToday } from '@/hooks/useNow';
import { getErrorMessage } from '@/network/errorMessage';
import type { StoredImage } from '@/network/generated';

import { MessageListItem } from './MessageListItem';
import { buildMessageRows, type MessageRow } from './messageRows';

/** The list follows new messages while it is within this distance of the newest. */
const FOLLOW_DISTANCE = sizes.control * 2;

function MessageListSkeleton() {
  return (
    <SkeletonGroup justify="flex-end" flex>
      {(['flex-end', 'flex-start', 'flex-start', 'flex-end'] as const).map((align, index) => (
        <Stack key={index} align={align}>
          <Skeleton width={index % 2 ? '70%' : '50%'} height={sizes.touchTarget} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}

interface MessageListProps {
  threadId?: string;
  empty: ReactNode;
  /** Shown after the newest message. */
  footer?: ReactNode;
}

export function MessageList({ threadId, empty, footer }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const history = useChatMessages(threadId);
  const { data: thread } = useChatThread(threadId);
  const pendingMessages = usePendingMessages(threadId, history.data);
  const [openImage, setOpenImage] = useState<StoredImage>();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isFollowingRef = useRef(true);
  useThreadSync(threadId, thread, history.data);

  const lastPendingId = pendingMessages.at(-1)?.id;
  useEffect(() => {
    if (!lastPendingId) return;
    isFollowingRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [lastPendingId]);

  function trackPosition({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent) {
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isFollowingRef.current = distance < FOLLOW_DISTANCE;
  }

  // Runs when the keyboard or the composer takes height from the list, and when a row is added.
  function followNewestMessage() {
    if (isFollowingRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  const isStaffView = threadId !== undefined;
  const messages = history.data ?? [];
  const rows = buildMessageRows({ messages, pendingMessages, thread, isStaffView });
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        <QueryView query={history} skeleton={<MessageListSkeleton />}>
          {() => empty}
        </QueryView>
      </ScrollView>
    );
  }

  const loadError = history.isFetchNextPageError || (history.isError && !history.data);
  const retryLoad = () => (history.data ? history.loadMore() : history.refetch());
  return (
    <View style={styles.list} onLayout={followNewestMessage}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ image }) => (image ? 'image' : 'text')}
        renderItem={({ item }) => (
          <MessageListItem
            row={item}
            threadId={threadId}
            today={today}
            onOpenImage={setOpenImage}
          />
        )}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onScroll={({ nativeEvent }) => trackPosition(nativeEvent)}
        onContentSizeChange={followNewestMessage}
        onStartReached={() => !history.isFetchNextPageError && history.loadMore()}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={
          loadError ? (
            <Notice
              tone="danger"
              message={getErrorMessage(history.error)}
              action={{ label: t('actions.retry'), onPress: retryLoad }}
            />
          ) : (
            <>{history.hasNextPage && <Spinner />}</>
          )
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {openImage && (
        <ImageViewer
          images={[openImage]}
          initialIndex={0}
          onClose={() => setOpenImage(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, borderTopWidth: sizes.hairline, borderTopColor: colors.border },
  content: { paddingHorizontal: sizes.gutter },
  placeholder: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: { paddingVertical: spacing.sm },
}));
