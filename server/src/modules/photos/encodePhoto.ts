import sharp from 'sharp';
import { ApiError } from '../../errors.ts';

const PHOTO_SIZE = 1024;
const THUMBNAIL_SIZE = 192;
const JPEG_QUALITY = 70;
const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Re-encoding turns the image upright and drops its metadata. */
export async function encodePhoto(bytes: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  // Checked first, so that no other format's decoder reads the upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('UNSUPPORTED_MEDIA_TYPE', 'field photo is not a JPEG image');
  }
  try {
    const full = await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT })
      .resize(PHOTO_SIZE, PHOTO_SIZE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    const thumbnail = await sharp(full)
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    return { full, thumbnail };
  } catch {
    throw new ApiError(
      'UNSUPPORTED_MEDIA_TYPE',
      `field photo is a damaged JPEG image or exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }
}
