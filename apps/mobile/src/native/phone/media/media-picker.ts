import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { MediaPicker, PickResult } from '../../media-picker';
import { pickDocument } from './document-picker';

/** Android opens the camera app, which needs no permission from this one. */
async function requestCameraAccess(): Promise<boolean> {
  // On iOS, the image picker does not check the permission, and shows a black viewfinder without it.
  return Platform.OS === 'android' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

function parseResponse(response: ImagePickerResponse): PickResult {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };
  if (response.errorCode === 'camera_unavailable') return { status: 'unavailable' };

  const { uri, fileName, type, fileSize, width, height, duration } = response.assets?.[0] ?? {};
  if (!uri || !fileName || !type || fileSize === undefined) {
    throw new Error(`image picker returned no readable asset: ${response.errorMessage}`);
  }
  return {
    status: 'picked',
    file: {
      uri,
      name: fileName,
      // iOS reports this unregistered type for JPEG, and for HEIC as well.
      mime: type === 'image/jpg' ? 'image/jpeg' : type,
      sizeBytes: fileSize,
      width,
      height,
      durationSec: duration === undefined ? undefined : Math.round(duration),
    },
  };
}

export const mediaPicker: MediaPicker = {
  async captureMedia(mediaType) {
    if (!(await requestCameraAccess())) return { status: 'denied' };
    return parseResponse(await launchCamera({ mediaType, presentationStyle: 'fullScreen' }));
  },
  pickFromLibrary: async mediaType => parseResponse(await launchImageLibrary({ mediaType })),
  pickDocument,
};
