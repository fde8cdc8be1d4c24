import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteIfExists, readHeaderBytes } from './file-system';

const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

const PHOTO_SIGNATURES = [
  /^\xFF\xD8\xFF/,
  /^\x89PNG/,
  /^RIFF.{4}WEBP/s,
  /^.{4}ftyp(heic|heix|hevc|mif1|msf1|avif)/s,
];

/** Decides by content, because the document picker derives its MIME type from the file name. */
export function isPhoto(uri: string): boolean {
  const header = String.fromCharCode(...readHeaderBytes(new File(uri)));
  return PHOTO_SIGNATURES.some((signature) => signature.test(header));
}

/**
 * Returns the URI of a downscaled JPEG and deletes the picker's copy at `uri`.
 * Only the pixels are encoded, so the EXIF data and its location are dropped.
 */
export async function convertPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The rendered size has the EXIF orientation applied.
    image = await context.renderAsync();
    const scale = MAX_SIDE_PIXELS / Math.max(image.width, image.height);
    if (scale < 1) {
      const fullSizeImage = image;
      context.resize({
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
      });
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return jpeg.uri;
  } finally {
    image?.release();
    context.release();
    deleteIfExists(new File(uri));
  }
}
