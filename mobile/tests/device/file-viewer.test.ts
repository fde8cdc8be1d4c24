import { viewDocument } from '@react-native-documents/viewer';

import { openFile } from '@/device/file-viewer';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));

describe('openFile', () => {
  it('grants the system viewer read access to the file', async () => {
    await openFile('file:///passport.pdf', 'application/pdf');

    expect(viewDocument).toHaveBeenCalledWith({
      uri: 'file:///passport.pdf',
      mimeType: 'application/pdf',
      grantPermissions: 'read',
    });
  });

  it('rejects when no viewer handles the content type', async () => {
    viewDocument.mockRejectedValueOnce(new Error('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(openFile('file:///passport.pdf', 'application/pdf')).rejects.toThrow(
      'UNABLE_TO_OPEN_FILE_TYPE',
    );
  });
});
