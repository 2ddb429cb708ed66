import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker } from './Adapters';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  // Transcodes HEIC, which portals and the PDF renderer cannot read, to JPEG.
  assetRepresentationMode: 'compatible',
} as const;

/** On iOS the picker opens a black view instead of reporting a refusal. Android needs no permission. */
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera' && (await isCameraBlocked())) return { status: 'denied' };
    const { errorCode, assets = [] } = await (source === 'camera'
      ? launchCamera(PICKER_OPTIONS)
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
    if (errorCode === 'permission') return { status: 'denied' };
    if (errorCode) throw new Error(`Picking from source ${source} failed with code ${errorCode}`);
    const files = assets.flatMap(({ uri, fileName = 'photo.jpg', type, fileSize = 0 }) =>
      uri
        ? [
            {
              uri,
              name: fileName,
              contentType: type === 'image/png' ? type : 'image/jpeg',
              sizeBytes: fileSize,
            },
          ]
        : [],
    );
    return { status: 'picked', files };
  },
};
