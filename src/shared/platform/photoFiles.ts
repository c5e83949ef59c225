import { File, Paths } from 'expo-file-system';
import { createFileBody, deleteIfExists } from './files';

export interface PhotoFiles {
  /** Builds a multipart body with the JPEG in field `photo`. Call `dispose` after the request. */
  createUploadBody(base64: string): { body: FormData; dispose(): void };
  deleteFile(uri: string): void;
}

export const devicePhotoFiles: PhotoFiles = {
  createUploadBody(base64) {
    // Uploads run one at a time, so one name suffices, and a file left by a crash is overwritten.
    const file = new File(Paths.cache, 'upload.jpg');
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    const body = createFileBody('photo', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' });
    return { body, dispose: () => deleteIfExists(file) };
  },
  deleteFile: (uri) => new File(uri).delete(),
};
