import Constants from 'expo-constants';
import { z } from 'zod';

const environmentSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https?$/, error: 'API_URL must be the http(s) address of the server' })
    .transform((url) => url.replace(/\/$/, '')),
});

/** The build's settings, from `extra` in app.config.ts. */
export const environment = environmentSchema.parse(Constants.expoConfig?.extra);

export const APP_VERSION = Constants.expoConfig?.version ?? '';
