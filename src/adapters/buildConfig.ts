import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  applicationId: z.string(),
  subscriptionProductId: z.string(),
  openMeteoApiKey: z.string().optional(),
  /** The values of `Platform.OS` whose native project has a Google Maps key. */
  googleMapsPlatforms: z.array(z.string()),
});

/** What app.config.ts passes from the environment to the running app. */
export type BuildConfig = z.infer<typeof buildConfigSchema>;

export function readBuildConfig(): BuildConfig {
  return buildConfigSchema.parse(Constants.expoConfig?.extra);
}
