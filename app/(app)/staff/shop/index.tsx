import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { ShopEditorList } from '@/components/shop/ShopEditorList';
import { Button, IconButton, Screen } from '@/components/ui';

export default function ShopEditorRoute() {
  const { t } = useTranslation('shop');
  const router = useRouter();
  const previewButton = (
    <IconButton
      icon="eye-outline"
      label={t('editor.preview')}
      onPress={() => router.push('/shop')}
    />
  );
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('editor.title')}
          trailing={previewButton}
          fallbackHref="/staff"
        />
      }
      footer={
        <Button icon="add" label={t('editor.add')} onPress={() => router.push('/staff/shop/new')} />
      }
    >
      <ShopEditorList />
    </Screen>
  );
}
