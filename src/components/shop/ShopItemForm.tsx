import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ImageInput } from '@/components/images/ImageInput';
import { NavigationHeader, useGoBack } from '@/components/navigation';
import {
  Button,
  confirmDeletion,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  ListCard,
  showToast,
  useDiscardGuard,
} from '@/components/ui';
import { useDeleteShopItem, useSaveShopItem } from '@/hooks/shop';
import { useFormatters } from '@/i18n/useFormatters';
import type { ShopItemResponse } from '@/network/generated';
import { applyFieldErrors } from '@/validation/fieldErrors';
import { shopItemSchema } from '@/validation/shopItem';

const LIST_HREF = '/staff/shop';

function DeleteItemButton({ item, onDeleted }: { item: ShopItemResponse; onDeleted: () => void }) {
  const { t } = useTranslation(['shop', 'common']);
  const deleteItem = useDeleteShopItem();

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage', { name: item.name }),
    });
    if (isConfirmed) deleteItem.mutate(item.id, { onSuccess: onDeleted });
  }

  return (
    <Button
      variant="dangerTinted"
      icon="trash-outline"
      label={t('editor.delete')}
      loading={deleteItem.isPending}
      onPress={requestDeletion}
    />
  );
}

/** Edits `item`, or adds one if it is undefined. */
export function ShopItemForm({ item }: { item?: ShopItemResponse }) {
  const { t } = useTranslation(['shop', 'common']);
  const { formatNumber } = useFormatters();
  const goBack = useGoBack(LIST_HREF);
  const saveItem = useSaveShopItem(item?.id);
  const [isUploading, setIsUploading] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(shopItemSchema),
    defaultValues: {
      images: item?.image ? [item.image] : [],
      name: item?.name ?? '',
      priceKrw: item ? formatNumber(item.priceKrw) : '',
      linkUrl: item?.linkUrl ?? '',
      visible: item?.visible ?? true,
    },
  });
  const images = useController({ control, name: 'images' });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  function closeForm(message: string) {
    showToast(message);
    releaseGuard();
    goBack();
  }

  const submitForm = handleSubmit((values) =>
    saveItem.mutate(values, {
      onSuccess: () => closeForm(t('common:saved')),
      onError: (error) => applyFieldErrors(error, setError),
    }),
  );

  return (
    <FormScreen
      header={
        <NavigationHeader title={t(item ? 'editor.edit' : 'editor.add')} fallbackHref={LIST_HREF} />
      }
      footer={
        <Button
          label={t('common:actions.save')}
          loading={saveItem.isPending}
          disabled={isUploading}
          onPress={submitForm}
        />
      }
    >
      <ImageInput
        label={t('fields.image')}
        value={images.field.value}
        onChange={images.field.onChange}
        onUploadingChange={setIsUploading}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
      />
      <FormTextField
        control={control}
        name="priceKrw"
        label={t('fields.price')}
        suffix={t('fields.priceUnit')}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="linkUrl"
        label={t('fields.link')}
        hint={t('fields.linkHint')}
        placeholder="https://"
        icon="link-outline"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ListCard>
        <FormSwitchRow
          control={control}
          name="visible"
          label={t('fields.visible')}
          description={t('fields.visibleHint')}
        />
      </ListCard>
      {item && <DeleteItemButton item={item} onDeleted={() => closeForm(t('editor.deleted'))} />}
    </FormScreen>
  );
}
