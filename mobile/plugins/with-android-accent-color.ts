import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

const COLOR_NAME = 'colorAccent';

/** Tints native alerts, date dialogs and text cursors, which default to AppCompat's teal. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, color) => {
  config = withAndroidColors(config, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: color.light }),
  }));
  config = withAndroidColorsNight(config, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: color.dark }),
  }));
  return withAndroidStyles(config, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};

export default withAndroidAccentColor;
