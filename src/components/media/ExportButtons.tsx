import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { offerSettings } from '@/components/images/pickFilesWithPermission';
import { IconButton } from '@/components/ui';
import { showToast } from '@/design';
import { useAdapters } from '@/device/AdapterContext';
import type { MediaItem } from '@/network/generated';

const EXTENSIONS = { photo: 'jpg', video: 'mp4' };

/** Saves `item` to the phone's library, or shares it. */
export function ExportButtons({ item }: { item: MediaItem }) {
  const { t } = useTranslation(['media', 'common']);
  const { mediaExporter, systemSettings } = useAdapters();
  const file = { url: item.url ?? '', name: `sallang-${item.id}.${EXTENSIONS[item.kind]}` };

  function onError() {
    showToast(
      t(onlineManager.isOnline() ? 'viewer.downloadFailed' : 'common:errors.offline'),
      'error',
    );
  }

  const share = useMutation({ mutationFn: () => mediaExporter.share(file), onError });
  const save = useMutation({
    mutationFn: () => mediaExporter.saveToLibrary(file),
    onSuccess: (result) => {
      if (result === 'saved') showToast(t('viewer.saved'));
      else void offerSettings(t('viewer.libraryReason'), systemSettings);
    },
    onError,
  });

  return (
    <>
      <IconButton
        icon="download-outline"
        variant="overlay"
        label={t('viewer.save')}
        disabled={!item.url}
        loading={save.isPending}
        onPress={save.mutate}
      />
      <IconButton
        icon="share-outline"
        variant="overlay"
        label={t('common:actions.share')}
        disabled={!item.url}
        loading={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
}
