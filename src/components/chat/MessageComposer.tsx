import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useImageUpload } from '@/components/images/useImageUpload';
import { FieldError, IconButton, Row, TextField, useBottomInset } from '@/components/ui';
import { createThemedStyles, shadows, sizes, spacing } from '@/design';
import { isMessageTooLong, MAX_DRAFT_IMAGE_COUNT, MAX_MESSAGE_LENGTH } from '@/domain/chat';
import { sendChatDraft, useChatDraft } from '@/hooks/chatOutbox';
import { updateDraft, type MessageContext } from '@/services/chatOutbox';

import { DraftImages } from './DraftImages';

interface MessageComposerProps extends PropsWithChildren {
  context: MessageContext;
  onSent?: () => void;
}

/** `children` are shown above the text field. Typing does not render the message list again. */
export function MessageComposer({ context, onSent, children }: MessageComposerProps) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { threadId } = context;
  const { text, images } = useChatDraft(threadId);
  const { selectImages, isUploading, sheet } = useImageUpload();
  const isTooLong = isMessageTooLong(text);
  const isEmpty = text.trim() === '' && images.length === 0;

  async function addImages() {
    const newImages = await selectImages(MAX_DRAFT_IMAGE_COUNT - images.length);
    updateDraft(threadId, (draft) => ({ images: [...draft.images, ...newImages] }));
  }

  function submitDraft() {
    if (sendChatDraft(context)) onSent?.();
  }

  return (
    <View style={[styles.bar, { paddingBottom: spacing.sm + useBottomInset() }]}>
      {children}
      <DraftImages
        images={images}
        onChange={(remainingImages) => updateDraft(threadId, () => ({ images: remainingImages }))}
      />
      {isTooLong && (
        <FieldError message={t('common:validation.tooLong', { maximum: MAX_MESSAGE_LENGTH })} />
      )}
      <Row gap="xs" align="flex-end">
        <View style={styles.button}>
          <IconButton
            icon="image-outline"
            variant="tinted"
            label={t('addPhoto')}
            loading={isUploading}
            disabled={images.length >= MAX_DRAFT_IMAGE_COUNT}
            onPress={addImages}
          />
        </View>
        <TextField
          label={t('message')}
          placeholder={t('message')}
          hideLabel
          flex
          multiline
          value={text}
          onChangeText={(typedText) => updateDraft(threadId, () => ({ text: typedText }))}
          style={styles.input}
        />
        <View style={styles.button}>
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('send')}
            disabled={isEmpty || isTooLong || isUploading}
            onPress={submitDraft}
          />
        </View>
      </Row>
      {sheet}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  button: { height: sizes.control, justifyContent: 'center' },
  input: { minHeight: sizes.touchTarget, maxHeight: sizes.control * 2.5 },
}));
