import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '@/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

describe('shareText', () => {
  it('passes the text to the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText('Blue: Finn, Orla');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Blue: Finn, Orla' });
  });
});

describe('shareCsvFile', () => {
  it('shares the file as text/csv', async () => {
    await sharing.shareCsvFile({ fileName: 'attendance.csv', content: 'name' });

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/attendance\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  it.each([
    ['lacks', 'Tomás'],
    ['has', '\uFEFFTomás'],
  ])('writes one byte order mark when the content %s one', async (_case, content) => {
    await sharing.shareCsvFile({ fileName: 'attendance.csv', content });

    expect(Buffer.from(await getSharedFile().bytes()).toString()).toBe('\uFEFFTomás');
  });

  it('replaces a path separator in the file name', async () => {
    await sharing.shareCsvFile({ fileName: 'U11/U12.csv', content: 'name' });

    expect(getSharedFile().name).toBe('U11-U12.csv');
  });
});
