import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { CodedError } from '../../utils/CodedError';
import { type FilePicker } from '../filePicker';
import { type LocalFile } from '../fileStore';

// The limit is on the area, because a limit on the longer side would make long screenshots unreadable.
const MAX_PIXEL_COUNT = 12_000_000;
const JPEG_QUALITY = 0.85;

/** Also applies the EXIF orientation. The pickers may return HEIC data, even under a JPEG file name. */
async function encodeJpeg(sourceUri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync().catch((cause: unknown) => {
    throw new CodedError('unsupported_file_type', 'sourceUri is not a decodable image', { cause });
  });
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
  if (scale < 1) {
    context.resize({ width: Math.floor(image.width * scale) });
    image = await context.renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri, mimeType: 'image/jpeg', byteCount: new File(uri).size };
}

async function convertPickedImage({ assets }: ImagePickerResult): Promise<LocalFile | null> {
  return assets?.[0] ? encodeJpeg(assets[0].uri) : null;
}

async function takePhoto(): Promise<LocalFile | null> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CodedError('camera_permission_denied', 'The camera permission is not granted');
  return convertPickedImage(await launchCameraAsync({ mediaTypes: 'images' }));
}

/** The system photo picker needs no permission on either platform. */
async function pickPhoto(): Promise<LocalFile | null> {
  return convertPickedImage(await launchImageLibraryAsync({ mediaTypes: 'images' }));
}

async function pickPdf(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const { uri, mimeType = 'application/pdf' } = assets[0];
  return { uri, mimeType, byteCount: new File(uri).size };
}

const PICKERS = { camera: takePhoto, photos: pickPhoto, pdf: pickPdf };

export const filePicker: FilePicker = { pickFile: (source) => PICKERS[source]() };
