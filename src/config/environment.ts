import Constants from 'expo-constants';
import { z } from 'zod';

const environmentSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https?$/, error: 'API_URL must be the http(s) address of the server' })
    .transform((url) => url.replace(/\/$/, '')),
});

/** Validates and returns the build's settings, from `extra` in app.config.ts. */
export function readEnvironment(): z.infer<typeof environmentSchema> {
  return environmentSchema.parse(Constants.expoConfig?.extra);
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}
