import { viewDocument } from '@react-native-documents/viewer';

/** Opens Quick Look on iOS. Rejects on Android when no app handles `contentType`. */
export async function openFile(uri: string, contentType: string): Promise<void> {
  await viewDocument({ uri, mimeType: contentType, grantPermissions: 'read' });
}
