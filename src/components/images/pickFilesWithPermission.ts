import { confirmAction } from '@/components/ui';
import { showToast } from '@/design';
import type { Adapters } from '@/device/adapters';
import type { SystemSettings } from '@/device/systemSettings';
import { i18n } from '@/i18n';
import { pickFiles, type PickedFile, type PickRequest } from '@/services/mediaPicker';

/** Says why a denied permission is needed, and offers to open the phone's Settings. */
export async function offerSettings(reason: string, systemSettings: SystemSettings): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('ui:permissionTitle'),
    message: reason,
    confirmLabel: i18n.t('ui:openSettings'),
  });
  if (isConfirmed) await systemSettings.open();
}

/** `pickFiles`, with a denied permission or a picker failure explained to the user. */
export async function pickFilesWithPermission(
  request: PickRequest,
  { cameraPermission, systemSettings }: Adapters,
): Promise<PickedFile[]> {
  try {
    const isAllowed =
      request.source === 'library' || (await cameraPermission.request()) === 'granted';
    if (isAllowed) return await pickFiles(request);
    await offerSettings(i18n.t('media:picker.cameraReason'), systemSettings);
  } catch {
    showToast(i18n.t('media:picker.failed'), 'error');
  }
  return [];
}
