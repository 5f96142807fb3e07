import { MAX_PHOTO_BYTES } from '@drug-directory/core/community';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { fileSizeOf } from './fileSize';
import { shrink } from './shrink';

const SOURCES = {
  camera: { ask: requestCameraPermissionsAsync, open: launchCameraAsync },
  gallery: { ask: requestMediaLibraryPermissionsAsync, open: launchImageLibraryAsync },
};

// Without `compatible`, iOS hands over HEIC untouched.
const OPTIONS = { mediaTypes: ['images'], quality: 0.7, preferredAssetRepresentationMode: 'compatible' };

/** Resolves to `{ base64 }` of a small JPEG, to `{ problem }`, or to `{}` if the user cancels. */
export async function pickPhoto(source) {
  const { ask, open } = SOURCES[source];
  try {
    if (!(await ask()).granted) return { problem: 'denied' };
    const { canceled, assets } = await open(OPTIONS);
    if (canceled) return {};
    if (fileSizeOf(assets[0]) > MAX_PHOTO_BYTES) return { problem: 'tooLarge' };
    return { base64: await shrink(assets[0].uri) };
  } catch {
    return { problem: 'unreadable' };
  }
}
