import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { MediaPicker, PickedFile, PickResult } from '../../media-picker';
import { pickDocuments } from './document-picker';

/** Once compressed to 720p, a recording of this length is within `ATTACHMENT_MAX_BYTES`. */
const RECORDING_MAX_DURATION_SEC = 180;

/** Android opens the camera app, which needs no permission from this one. */
async function requestCameraAccess(): Promise<boolean> {
  // On iOS, the image picker does not check the permission, and shows a black viewfinder without it.
  return Platform.OS === 'android' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

function parseAsset({ uri, fileName, type, fileSize, width, height, duration }: Asset): PickedFile {
  if (!uri || !fileName || !type || fileSize === undefined) {
    throw new Error('image picker returned an asset without uri, fileName, type or fileSize');
  }
  return {
    uri,
    name: fileName,
    // iOS reports this unregistered type for JPEG, and for HEIC as well.
    mime: type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: fileSize,
    width,
    height,
    durationSec: duration === undefined ? undefined : Math.round(duration),
  };
}

function parseResponse(response: ImagePickerResponse): PickResult {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };
  if (response.errorCode === 'camera_unavailable') return { status: 'unavailable' };
  if (!response.assets?.length) {
    throw new Error(`image picker returned no asset: ${response.errorMessage}`);
  }
  return { status: 'picked', files: response.assets.map(parseAsset) };
}

export const mediaPicker: MediaPicker = {
  async captureMedia(mediaType) {
    if (!(await requestCameraAccess())) return { status: 'denied' };
    return parseResponse(
      await launchCamera({
        mediaType,
        presentationStyle: 'fullScreen',
        durationLimit: RECORDING_MAX_DURATION_SEC,
      }),
    );
  },
  pickFromLibrary: async (mediaType, maxCount) =>
    parseResponse(await launchImageLibrary({ mediaType, selectionLimit: maxCount })),
  pickDocuments,
};
