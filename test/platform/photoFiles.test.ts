import { File, Paths } from 'expo-file-system';
import { devicePhotoFiles } from '../../src/shared/platform/photoFiles';

const JPEG_BASE64 = '/9j/2Q==';
const uploadFile = new File(Paths.cache, 'upload.jpg');

// Node's FormData accepts no `{ uri }` part.
const appendPart = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});

afterEach(() => uploadFile.exists && uploadFile.delete());

test('the photo part points at a file with the decoded bytes', async () => {
  devicePhotoFiles.createUploadBody(JPEG_BASE64);

  expect(appendPart).toHaveBeenLastCalledWith(
    'photo',
    expect.objectContaining({ uri: uploadFile.uri, type: 'image/jpeg' }),
  );
  expect([...(await uploadFile.bytes())]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});

test('an upload replaces the unencrypted file that a crash left behind', () => {
  devicePhotoFiles.createUploadBody(JPEG_BASE64);

  devicePhotoFiles.createUploadBody(JPEG_BASE64).dispose();

  expect(Paths.cache.list()).toEqual([]);
});

test('dispose deletes the unencrypted file', () => {
  devicePhotoFiles.createUploadBody(JPEG_BASE64).dispose();

  expect(uploadFile.exists).toBe(false);
});
