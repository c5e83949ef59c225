import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export interface PhotoFiles {
  /** Builds a multipart body with the JPEG in field `photo`. Call `dispose` after the request. */
  createUploadBody(base64: string): { body: FormData; dispose(): void };
  deleteFile(uri: string): void;
}

export const devicePhotoFiles: PhotoFiles = {
  createUploadBody(base64) {
    const file = new File(Paths.cache, `upload-${randomUUID()}.jpg`);
    file.create();
    file.write(base64, { encoding: 'base64' });
    const body = new FormData();
    // React Native's XMLHttpRequest, which axios uses, reads a part of this shape from disk.
    body.append('photo', {
      uri: file.uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    } as unknown as Blob);
    return { body, dispose: () => file.delete() };
  },
  deleteFile: (uri) => new File(uri).delete(),
};
