import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type CameraOptions,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { MediaPicker, MediaSource, PickedMedia, PickResult } from '../services/mediaPicker';

// Larger than any photo that the server keeps, and a fraction of the camera's file size.
const MAX_PHOTO_EDGE_PIXELS = 2560;
const IOS_DISMISSAL_DURATION_MS = 600;

function toPickedMedia({ uri, type, fileSize, duration }: Asset): PickedMedia {
  if (!uri) throw new Error(`Picked asset has no uri: type=${type}`);
  const file = { uri, name: 'upload', type: type ?? 'application/octet-stream' };
  return {
    uri,
    sizeBytes: fileSize ?? null,
    durationSec: duration ?? null,
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

function toPickResult({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (errorCode === 'permission') return { status: 'denied' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  if (errorCode) throw new Error(`Media picker failed: errorMessage=${errorMessage}`);
  if (didCancel || assets.length === 0) return { status: 'cancelled' };
  return { status: 'picked', items: assets.map(toPickedMedia) };
}

/**
 * On iOS, the library resolves while its picker is still being dismissed. Closing the Modal under
 * it during that transition can leave an empty view controller that blocks all touches.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

async function pickMedia(
  source: MediaSource,
  options: CameraOptions & ImageLibraryOptions,
): Promise<PickResult> {
  if (source === 'library') {
    const response = await launchImageLibrary(options);
    await waitForPickerDismissal();
    // Android's older document picker ignores `selectionLimit`.
    return toPickResult({ ...response, assets: response.assets?.slice(0, options.selectionLimit) });
  }
  // Without access, the library shows a black viewfinder on iOS. Android's camera app needs none.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== 'granted') return { status: status === 'unavailable' ? status : 'denied' };
  }
  return toPickResult(await launchCamera(options));
}

export const mediaPicker: MediaPicker = {
  pickPhotos: (source, maxCount) =>
    pickMedia(source, {
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_PHOTO_EDGE_PIXELS,
      maxHeight: MAX_PHOTO_EDGE_PIXELS,
      quality: 0.9,
    }),
  pickVideo: (source, maxDurationSec) =>
    pickMedia(source, {
      mediaType: 'video',
      selectionLimit: 1,
      durationLimit: maxDurationSec,
      videoQuality: 'high',
      // The server transcodes, so the phone does not have to.
      assetRepresentationMode: 'current',
    }),
};
