import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_RETURN_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUSION_STATEMENT = `do {
      var documentDirectory = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the document directory from backups: %@", error.localizedDescription)
    }`;

export function insertBackupExclusion(appDelegateSource: string): string {
  if (appDelegateSource.includes(EXCLUSION_STATEMENT)) return appDelegateSource;
  if (!appDelegateSource.includes(LAUNCH_RETURN_STATEMENT)) {
    throw new Error(`AppDelegate.swift does not contain "${LAUNCH_RETURN_STATEMENT}".`);
  }
  return appDelegateSource.replace(
    LAUNCH_RETURN_STATEMENT,
    `${EXCLUSION_STATEMENT}\n\n    ${LAUNCH_RETURN_STATEMENT}`,
  );
}

/**
 * Excludes the document directory, which holds the database and the queued uploads, from backups
 * at every launch. No Expo module exposes `isExcludedFromBackup`.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertBackupExclusion(mod.modResults.contents);
    return mod;
  });

export default withIosBackupExclusion;
