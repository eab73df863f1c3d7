import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet } from '@/components/ui';
import { useUpdateComment } from '@/hooks/comments';
import type { CommentResponse } from '@/network/generated';
import { commentFormSchema } from '@/validation/posts';

interface CommentEditSheetProps {
  comment: CommentResponse;
  onClose: () => void;
}

export function CommentEditSheet({ comment, onClose }: CommentEditSheetProps) {
  const { t } = useTranslation(['community', 'common']);
  const updateComment = useUpdateComment(comment.postId, comment.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: comment.body },
  });
  return (
    <Sheet
      visible
      title={t('comments.editTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={updateComment.isPending}
          onPress={handleSubmit(({ body }) => updateComment.mutate(body, { onSuccess: onClose }))}
        />
      }
    >
      <FormTextField control={control} name="body" multiline hideLabel label={t('kind.comment')} />
    </Sheet>
  );
}
