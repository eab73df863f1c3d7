import type { AxiosProgressEvent } from 'axios';

import { ApiError } from './apiError';

/** An upload may take any time, as long as it never stalls for this long. */
const PROGRESS_TIMEOUT_MS = 30_000;

/** The generated serializer would turn a phone's `{uri, name, type}` part into a JSON string. */
function serializeForm(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, Blob | string | string[]>)) {
    for (const part of [value].flat()) formData.append(name, part);
  }
  return formData;
}

interface UploadOptions {
  headers?: Record<string, string>;
  /** Aborting it cancels the upload. */
  controller?: AbortController;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface MultipartRequestOptions {
  bodySerializer: typeof serializeForm;
  headers?: Record<string, string>;
  onUploadProgress: (event: AxiosProgressEvent) => void;
  signal: AbortSignal;
  timeout: number;
}

/** Calls `send`, which passes its argument on to a generated multipart SDK function. */
export async function sendMultipart<Data>(
  send: (options: MultipartRequestOptions) => Promise<{ data: Data }>,
  { headers, controller = new AbortController(), onProgress }: UploadOptions = {},
): Promise<Data> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;

  function restartTimer(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      hasTimedOut = true;
      controller.abort();
    }, PROGRESS_TIMEOUT_MS);
  }

  restartTimer();
  try {
    const { data } = await send({
      bodySerializer: serializeForm,
      headers,
      onUploadProgress: ({ progress = 0 }) => {
        restartTimer();
        onProgress?.(progress);
      },
      signal: controller.signal,
      timeout: 0,
    });
    return data;
  } catch (error) {
    throw hasTimedOut ? new ApiError('timeout', null) : error;
  } finally {
    clearTimeout(timeoutId);
  }
}
