import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises AsyncStorage's 6 MB database limit on Android; 30,000 sessions take about 9 MB. */
const withAsyncStorageLimit: ConfigPlugin<{ sizeInMegabytes: number }> = (
  config,
  { sizeInMegabytes },
) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
