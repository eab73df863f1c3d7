import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, PagedList, SearchField } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { usePostList } from '@/hooks/posts';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { MAX_SEARCH_LENGTH } from '@/validation/posts';

import { PostListItem } from './PostListItem';
import { PostListSkeleton } from './PostListSkeleton';

export function BoardFeed({ onWrite }: { onWrite: () => void }) {
  const { t } = useTranslation('community');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePostList('community', search);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('board.search')}
          value={searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        key={search}
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        skeleton={<PostListSkeleton />}
        renderItem={({ item }) => <PostListItem post={item} />}
        empty={
          search ? (
            <EmptyState
              picture="search"
              message={t('board.noResults', { search })}
              action={{ label: t('board.showAll'), onPress: () => setSearchText('') }}
            />
          ) : (
            <EmptyState
              picture="chat"
              message={t('board.empty')}
              action={{ label: t('board.emptyAction'), onPress: onWrite }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
