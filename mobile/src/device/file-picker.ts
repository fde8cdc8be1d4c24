import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { FileSource, PickResult } from './device-services';
import { waitForNativeDismissal } from './native-dismissal';
import { convertPhoto, isPhoto } from './photo-conversion';

/** Only the camera needs a permission: the photo and document pickers run outside the app. */
export async function pickFile(source: FileSource): Promise<PickResult> {
  switch (source) {
    case 'camera':
      return takePhoto();
    case 'library':
      return convertPickerResult(await launchImageLibraryAsync({ mediaTypes: 'images' }));
    case 'document':
      return pickDocument();
  }
}

async function takePhoto(): Promise<PickResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  return convertPickerResult(await launchCameraAsync({ mediaTypes: 'images' }));
}

async function convertPickerResult({ assets }: ImagePickerResult): Promise<PickResult> {
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return { status: 'cancelled' };
  const [photoUri] = await Promise.all([convertPhoto(uri), waitForNativeDismissal()]);
  return { status: 'picked', uri: photoUri };
}

async function pickDocument(): Promise<PickResult> {
  // No type filter: file providers disagree on the MIME type of a CSV file.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return { status: 'cancelled' };
  return { status: 'picked', uri: isPhoto(uri) ? await convertPhoto(uri) : uri };
}
