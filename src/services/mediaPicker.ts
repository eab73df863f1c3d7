import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type MediaType,
} from 'expo-image-picker';

import type { LocalFile } from '@/device/fileParts';

export const MAX_VIDEO_DURATION_SEC = 60;
const MAX_VIDEO_DURATION_MS = 60_500;
const MAX_PHOTO_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

export interface PickedFile {
  id: string;
  uri: string;
  kind: 'photo' | 'video';
  mimeType: string;
  isOversized: boolean;
  /** Known before the upload, which spares sending a video that the server would refuse. */
  isTooLong: boolean;
}

export interface PickRequest {
  source: 'camera' | 'library';
  mediaTypes: MediaType[];
  maxCount: number;
}

function toPickedFile(asset: ImagePickerAsset): PickedFile {
  const { uri, type, mimeType, width, height, duration: durationMs } = asset;
  const isVideo = type === 'video';
  return {
    id: randomUUID(),
    uri,
    kind: isVideo ? 'video' : 'photo',
    mimeType: mimeType ?? (isVideo ? 'video/mp4' : 'image/jpeg'),
    isOversized: !isVideo && Math.max(width, height) > MAX_PHOTO_EDGE_PX,
    isTooLong: (durationMs ?? 0) > MAX_VIDEO_DURATION_MS,
  };
}

/** Resolves to no files when the user cancels. The camera's permission must be granted first. */
export async function pickFiles(request: PickRequest): Promise<PickedFile[]> {
  const { source, mediaTypes, maxCount } = request;
  const options: ImagePickerOptions = {
    mediaTypes,
    videoExportPreset: VideoExportPreset.H264_1280x720,
    videoMaxDuration: MAX_VIDEO_DURATION_SEC,
  };
  const { assets } = await (source === 'camera'
    ? launchCameraAsync(options)
    : launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }));
  return (assets ?? []).slice(0, maxCount).map(toPickedFile);
}

/** Returns, once, what the picker delivered after Android had killed the app. */
export async function takePendingFiles(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(toPickedFile) : [];
}

async function downscalePhoto(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's width and height can ignore the EXIF rotation; the decoded image's do not.
  const original = await context.renderAsync();
  context.resize({ [original.width > original.height ? 'width' : 'height']: MAX_PHOTO_EDGE_PX });
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  for (const nativeObject of [resized, original, context]) nativeObject.release();
  return result.uri;
}

export function getFileName({ id, mimeType }: Pick<PickedFile, 'id' | 'mimeType'>): string {
  return `${id}.${mimeType === 'video/quicktime' ? 'mov' : mimeType.replace(/^.*\/|\W/g, '')}`;
}

function createLocalFile(id: string, uri: string, mimeType: string): LocalFile {
  return { uri, name: getFileName({ id, mimeType }), type: mimeType };
}

/** Returns the file to upload, which for a large photo is a downscaled copy. */
export async function prepareUpload(file: PickedFile): Promise<LocalFile> {
  const original = createLocalFile(file.id, file.uri, file.mimeType);
  if (!file.isOversized) return original;
  // JPEG would turn a PNG's transparent areas black.
  const format = file.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    return createLocalFile(file.id, await downscalePhoto(file.uri, format), `image/${format}`);
  } catch {
    // The server reads formats that some phones cannot, and names the fault of a broken file.
    return original;
  }
}
