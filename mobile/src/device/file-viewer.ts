import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Resolves when the viewer closes. Rejects on Android when no app handles `contentType`. */
export async function openFile(uri: string, contentType: string): Promise<void> {
  if (Platform.OS === 'ios') {
    // Expo has no Quick Look module. The share sheet offers the system's viewers.
    await shareAsync(uri);
    return;
  }

  await startActivityAsync('android.intent.action.VIEW', {
    // Android forbids passing a file:// URI to another app.
    data: new File(uri).contentUri,
    type: contentType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}
