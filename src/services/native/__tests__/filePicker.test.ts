import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { filePicker } from '../filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 4321 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELLED = { canceled: true, assets: null } as const;

function mockPickedPhoto(width = 1170, height = 2532) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/encoded.jpg' });
  const renderAsync = jest.fn().mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
  const context = { renderAsync, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'file:///cache/photo.heic' }] });
  return { ...context, saveAsync };
}

it('re-encodes a HEIC photo as JPEG', async () => {
  const { saveAsync } = mockPickedPhoto();

  const file = await filePicker.pickFile('photos');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(file).toEqual({ uri: 'file:///cache/encoded.jpg', mimeType: 'image/jpeg', byteCount: 4321 });
});

it('reduces a 48-megapixel photo to 12 megapixels', async () => {
  const { resize } = mockPickedPhoto(8000, 6000);

  await filePicker.pickFile('photos');

  expect(resize).toHaveBeenCalledWith({ width: 4000 });
});

it('keeps the size of a long screenshot', async () => {
  const { resize } = mockPickedPhoto(1080, 10_000);

  await filePicker.pickFile('photos');

  expect(resize).not.toHaveBeenCalled();
});

it('refuses an image that cannot be decoded', async () => {
  mockPickedPhoto().renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(filePicker.pickFile('photos')).rejects.toMatchObject({ code: 'unsupported_file_type' });
});

it('rejects when the camera permission is denied', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  await expect(filePicker.pickFile('camera')).rejects.toMatchObject({ code: 'camera_permission_denied' });
});

it('measures a PDF whose provider reports no size or type', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: 'file:///cache/booking.pdf' }] });

  expect(await filePicker.pickFile('pdf')).toMatchObject({ mimeType: 'application/pdf', byteCount: 4321 });
});

it.each([
  ['camera', launchCameraAsync],
  ['photos', launchImageLibraryAsync],
  ['pdf', getDocumentAsync],
] as const)('resolves to null when the user cancels source %s', async (source, launchPicker) => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchPicker).mockResolvedValue(CANCELLED);

  expect(await filePicker.pickFile(source)).toBeNull();
});
