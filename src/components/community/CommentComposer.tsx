import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FormTextField, IconButton, Row, useDiscardGuard } from '@/components/ui';
import { sizes } from '@/design';
import { useCreateComment } from '@/hooks/comments';
import { commentFormSchema } from '@/validation/posts';

import { SuspensionNotice } from './SuspensionNotice';

interface CommentComposerProps {
  postId: string;
  onSent: (commentId: string) => void;
}

/** The draft is cleared only after the server has stored the comment. */
export function CommentComposer({ postId, onSent }: CommentComposerProps) {
  const { t } = useTranslation('community');
  const createComment = useCreateComment(postId);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: '' },
  });
  const hasDraft = useWatch({ control, name: 'body' }).trim() !== '';
  useDiscardGuard(hasDraft);

  const sendComment = handleSubmit(({ body }) => {
    // Ends any IME composition, which would otherwise refill the cleared field.
    Keyboard.dismiss();
    createComment.mutate(body, {
      onSuccess: ({ id }) => {
        reset();
        onSent(id);
      },
    });
  });

  return (
    <>
      <SuspensionNotice />
      <Row>
        <FormTextField
          control={control}
          name="body"
          flex
          multiline
          hideLabel
          label={t('comments.write')}
          placeholder={t('comments.write')}
          readOnly={createComment.isPending}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('comments.send')}
          disabled={!hasDraft}
          loading={createComment.isPending}
          onPress={sendComment}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, maxHeight: 2 * sizes.control },
});
