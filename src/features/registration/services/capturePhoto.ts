import type { CameraView } from 'expo-camera';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { PhotoFiles } from '../../../shared/platform/photoFiles';

const MAX_SIDE = 1024;
const JPEG_QUALITY = 0.7;

/** Returns an upright JPEG in base64, and leaves no unencrypted file behind. */
export async function capturePhoto(camera: CameraView, photoFiles: PhotoFiles): Promise<string> {
  const picture = await camera.takePictureAsync();
  // A decoded photo takes tens of megabytes, which only release() frees promptly.
  const nativeObjects: { release(): void }[] = [];
  async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
    nativeObjects.push(context);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    // Rendering applies the EXIF orientation, so these are the upright dimensions.
    const original = await renderImage(ImageManipulator.manipulate(picture.uri));
    const size =
      original.width >= original.height
        ? { width: Math.min(MAX_SIDE, original.width) }
        : { height: Math.min(MAX_SIDE, original.height) };
    const resized = await renderImage(ImageManipulator.manipulate(original).resize(size));
    const { uri, base64 } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    photoFiles.deleteFile(uri);
    if (!base64) throw new Error('saveAsync returned no base64');
    return base64;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
    photoFiles.deleteFile(picture.uri);
  }
}
