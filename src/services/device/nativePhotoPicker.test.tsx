import { request } from 'react-native-permissions';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: () => Promise.resolve({ assets: [{ uri: 'file:///bow.jpg', fileSize: 5 }] }),
}));

it('reports a camera permission that iOS has blocked', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await nativePhotoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

it('returns the photo when the camera permission is granted', async () => {
  jest.mocked(request).mockResolvedValueOnce('granted');

  expect(await nativePhotoPicker.pickPhotos('camera', 1)).toEqual({
    status: 'picked',
    files: [{ uri: 'file:///bow.jpg', name: 'photo.jpg', contentType: 'image/jpeg', sizeBytes: 5 }],
  });
});
