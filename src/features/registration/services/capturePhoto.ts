import type { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoFiles } from '../../../shared/platform/photoFiles';

const MAX_SIDE = 1024;
const JPEG_QUALITY = 0.7;

/** Returns an upright JPEG in base64, and leaves no unencrypted file behind. */
export async function capturePhoto(camera: CameraView, photoFiles: PhotoFiles): Promise<string> {
  const picture = await camera.takePictureAsync();
  try {
    // Rendering applies the EXIF orientation, so these are the upright dimensions.
    const original = await ImageManipulator.manipulate(picture.uri).renderAsync();
    const size =
      original.width >= original.height
        ? { width: Math.min(MAX_SIDE, original.width) }
        : { height: Math.min(MAX_SIDE, original.height) };
    const resized = await ImageManipulator.manipulate(original).resize(size).renderAsync();
    const { uri, base64 } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    photoFiles.deleteFile(uri);
    if (!base64) throw new Error('saveAsync returned no base64');
    return base64;
  } finally {
    photoFiles.deleteFile(picture.uri);
  }
}
