import { insertBackupExclusion } from '../../plugins/with-ios-backup-exclusion';

const APP_DELEGATE_SOURCE = `
    reactNativeFactory = factory

    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
`;

describe('insertBackupExclusion', () => {
  it('sets isExcludedFromBackup before the launch method returns', () => {
    expect(insertBackupExclusion(APP_DELEGATE_SOURCE)).toMatch(
      /isExcludedFromBackup = true.*return super\.application/s,
    );
  });

  it('is idempotent', () => {
    const source = insertBackupExclusion(APP_DELEGATE_SOURCE);

    expect(insertBackupExclusion(source)).toBe(source);
  });

  it('throws when the launch method is absent', () => {
    expect(() => insertBackupExclusion('class AppDelegate {}')).toThrow('AppDelegate.swift');
  });
});
