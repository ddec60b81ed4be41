import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

const mockResize = jest.fn();
const mockSave = jest.fn();
const mockImage = { width: 3000, height: 4000, saveAsync: mockSave, release: jest.fn() };

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ resize: mockResize.mockReturnThis(), renderAsync: async () => mockImage }),
  },
}));

const imagePicker = jest.mocked(ImagePicker);
const PICKED_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///cache/photo.heic', width: 0, height: 0 }],
};
const PICKED_PHOTO = { status: 'picked', photoUri: 'data:image/jpeg;base64,AAAA' };

function encodeBytes(byteCount: number) {
  return { base64: Buffer.alloc(byteCount).toString('base64') };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSave.mockResolvedValue(encodeBytes(3));
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

it('shrinks the longest side until the JPEG is within 60,000 bytes', async () => {
  mockSave.mockResolvedValueOnce(encodeBytes(60_001));

  expect(await photoPicker.pickPhoto('library')).toEqual(PICKED_PHOTO);
  expect(mockResize.mock.calls).toEqual([[{ height: 720 }], [{ height: 560 }]]);
});

it('rejects when no encoding is small enough', async () => {
  mockSave.mockResolvedValue(encodeBytes(60_001));

  await expect(photoPicker.pickPhoto('library')).rejects.toThrow('within 60000 bytes');
});

it('returns cancelled when the user closes the library', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('returns cameraDenied without opening the camera', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    status: ImagePicker.PermissionStatus.DENIED,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('recovers the photo of a destroyed activity', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.getPendingPhoto()).toEqual(PICKED_PHOTO);
});

it.each([null, { code: 'ERR_FAILED', message: 'Capture failed' }])(
  'treats the pending result %j as cancelled',
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhoto()).toEqual({ status: 'cancelled' });
  },
);
