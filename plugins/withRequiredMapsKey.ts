import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/**
 * Stops an Android build whose first map would crash without `apiKey`. Only an Android prebuild runs this
 * mod: `expo config`, `expo start` and `expo export` skip it.
 */
export const withRequiredMapsKey: ConfigPlugin<string | undefined> = (config, apiKey) =>
  withDangerousMod(config, [
    'android',
    (androidConfig) => {
      if (apiKey) return androidConfig;
      throw new Error('An Android build requires GOOGLE_MAPS_ANDROID_KEY. See docs/phone-builds.md.');
    },
  ]);
