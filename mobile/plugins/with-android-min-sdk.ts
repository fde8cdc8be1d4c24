import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const withAndroidMinSdk: ConfigPlugin<{ minSdkVersion: number }> = (config, { minSdkVersion }) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.minSdkVersion',
      String(minSdkVersion),
    ),
  }));

export default withAndroidMinSdk;
