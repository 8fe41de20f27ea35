import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const DATABASE_SIZE_MB = 64;

/** Android's default of 6 MB holds 1,000 trips with full notes, but the server allows 5,000. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    ),
  }));
