import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContentMenu } from '@/components/moderation/ContentMenu';
import { Card, Text } from '@/components/ui';
import { spacing } from '@/design';
import type { CommentResponse } from '@/network/generated';

import { AUTHOR_AVATAR_SIZE, AuthorLine } from './AuthorLine';

interface CommentListItemProps {
  comment: CommentResponse;
  isByPostAuthor: boolean;
  onEdit: (comment: CommentResponse) => void;
}

export function CommentListItem({ comment, isByPostAuthor, onEdit }: CommentListItemProps) {
  const { t } = useTranslation('community');
  return (
    <Card gap="xs" padding="md">
      <AuthorLine
        content={comment}
        badgeLabel={isByPostAuthor ? t('comments.authorBadge') : undefined}
        trailing={
          <ContentMenu
            key={comment.id}
            content={{ kind: 'comment', id: comment.id }}
            author={comment.author}
            onEdit={() => onEdit(comment)}
          />
        }
      />
      <Text selectable style={styles.body}>
        {comment.body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { marginLeft: AUTHOR_AVATAR_SIZE + spacing.md } });
