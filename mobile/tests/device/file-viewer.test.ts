import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openFile } from '@/device/file-viewer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file://', 'content://provider') })),
}));

describe('openFile', () => {
  it('grants an Android viewer read access to a content URI', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await openFile('file:///passport.pdf', 'application/pdf');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://provider/passport.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  it('opens the share sheet on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await openFile('file:///passport.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///passport.pdf');
  });
});
