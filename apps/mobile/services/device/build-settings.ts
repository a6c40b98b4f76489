import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  serverUrl: z.string().transform((url) => url.replace(/\/$/, '')),
  issuer: z.string(),
  clientId: z.string(),
  providerName: z.string(),
  mapboxToken: z.string(),
});
export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** What app.config.ts put into this build. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
