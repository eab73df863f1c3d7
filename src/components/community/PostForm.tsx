import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImageInput } from '@/components/images/ImageInput';
import { NavigationHeader, useGoBack } from '@/components/navigation';
import { Button, FormScreen, FormTextField, InlineNote, useDiscardGuard } from '@/components/ui';
import { showToast, sizes } from '@/design';
import { useIsStaff } from '@/hooks/currentUser';
import { useSavePost } from '@/hooks/posts';
import type { Board, PostResponse } from '@/network/generated';
import { createPostSchema, MAX_POST_IMAGE_COUNT, MAX_POST_LENGTH } from '@/validation/posts';

import { PostDogField, type DogOption } from './PostDogField';
import { SuspensionNotice } from './SuspensionNotice';

interface PostFormProps {
  title: string;
  board: Board;
  /** The dogs to choose from, for a new post on Today's Friends. */
  dogs?: DogOption[];
  /** The post to edit. */
  post?: PostResponse;
}

export function PostForm({ title, board, dogs, post }: PostFormProps) {
  const { t } = useTranslation(['community', 'common']);
  const router = useRouter();
  const goBack = useGoBack('/community');
  const isStaff = useIsStaff();
  const savePost = useSavePost(post?.id);
  const [isUploading, setIsUploading] = useState(false);
  const onlyDog = dogs?.length === 1 ? dogs[0] : undefined;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPostSchema({ requiresDog: dogs !== undefined })),
    defaultValues: {
      board,
      dogId: (post?.dog ?? onlyDog)?.id ?? null,
      body: post?.body ?? '',
      images: post?.images ?? [],
    },
  });
  const bodyLength = useWatch({ control, name: 'body' }).length;
  const releaseGuard = useDiscardGuard(formState.isDirty || isUploading);

  const submitPost = handleSubmit((draft) =>
    savePost.mutate(draft, {
      onSuccess: ({ id }) => {
        releaseGuard();
        showToast(t(post ? 'common:saved' : 'form.posted'));
        // Staff post between other tasks, so they return to where they were.
        if (post || isStaff) goBack();
        else router.replace(`/posts/${id}`);
      },
    }),
  );

  return (
    <FormScreen
      header={<NavigationHeader title={title} fallbackHref="/community" />}
      footer={
        <Button
          label={t(post ? 'common:actions.save' : 'form.submit')}
          loading={savePost.isPending}
          disabled={isUploading}
          onPress={submitPost}
        />
      }
    >
      <SuspensionNotice />
      {dogs && (
        <Controller
          control={control}
          name="dogId"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PostDogField dogs={dogs} value={value} error={error?.message} onChange={onChange} />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="body"
        multiline
        label={t(`form.${board}.label`)}
        placeholder={t(`form.${board}.placeholder`)}
        hint={`${bodyLength} / ${MAX_POST_LENGTH}`}
        style={board === 'community' && styles.longBody}
      />
      <Controller
        control={control}
        name="images"
        render={({ field: { value, onChange } }) => (
          <ImageInput
            label={t('form.photos')}
            value={value}
            maxCount={MAX_POST_IMAGE_COUNT}
            onChange={onChange}
            onUploadingChange={setIsUploading}
          />
        )}
      />
      <InlineNote icon="people-outline" text={t('form.guidelines')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ longBody: { minHeight: sizes.illustration } });
