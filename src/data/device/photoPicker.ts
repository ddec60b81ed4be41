import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { LIMITS } from '../../domain/fields';
import { petFieldsSchema, PHOTO_URI_PREFIX } from '../../domain/pet';
import type { PhotoPicker, PhotoResult } from '../dependencies';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

/** Tried in order, until the JPEG is within `LIMITS.photoBytes`. */
const ENCODINGS = [
  { maxSidePixels: 720, quality: 0.6 },
  { maxSidePixels: 560, quality: 0.5 },
  { maxSidePixels: 400, quality: 0.5 },
  { maxSidePixels: 240, quality: 0.4 },
];

async function encodePhoto(sourceUri: string): Promise<string> {
  // The picker can report a size of 0, so the size comes from the decoded image.
  const source = await ImageManipulator.manipulate(sourceUri).renderAsync();
  const longestSide = source.width >= source.height ? 'width' : 'height';
  try {
    for (const { maxSidePixels, quality } of ENCODINGS) {
      const size = { [longestSide]: Math.min(maxSidePixels, source[longestSide]) };
      const image = await ImageManipulator.manipulate(source).resize(size).renderAsync();
      const { base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
      const photoUri = PHOTO_URI_PREFIX + base64;
      if (petFieldsSchema.shape.photoUri.safeParse(photoUri).success) return photoUri;
    }
  } finally {
    source.release();
  }
  throw new Error(`No JPEG encoding of ${sourceUri} is within ${LIMITS.photoBytes} bytes`);
}

async function toPhotoResult({ assets }: ImagePickerResult): Promise<PhotoResult> {
  const asset = assets?.[0];
  return asset ? { status: 'picked', photoUri: await encodePhoto(asset.uri) } : { status: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'library') return toPhotoResult(await launchImageLibraryAsync(PICKER_OPTIONS));
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPhotoResult(await launchCameraAsync(PICKER_OPTIONS)) : { status: 'cameraDenied' };
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPhotoResult(result) : { status: 'cancelled' };
  },
};
