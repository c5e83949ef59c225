import type { CameraView } from 'expo-camera';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { capturePhoto } from '../../src/features/registration/services/capturePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const camera = { takePictureAsync: async () => ({ uri: 'file:///original.jpg' }) } as CameraView;

function mockPicture(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///resized.jpg', base64: '/9j/' }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { image, context, photoFiles: { createUploadBody: jest.fn(), deleteFile: jest.fn() } };
}

test.each([
  [4032, 3024, { width: 1024 }],
  [3024, 4032, { height: 1024 }],
  [640, 480, { width: 640 }],
])('resizes a %i by %i picture to %j', async (width, height, expectedSize) => {
  const { context, photoFiles } = mockPicture(width, height);

  await capturePhoto(camera, photoFiles);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('deletes both unencrypted files', async () => {
  const { photoFiles } = mockPicture(4032, 3024);

  await capturePhoto(camera, photoFiles);

  expect(photoFiles.deleteFile).toHaveBeenCalledWith('file:///original.jpg');
  expect(photoFiles.deleteFile).toHaveBeenCalledWith('file:///resized.jpg');
});

test('releases both images and both contexts when saving fails', async () => {
  const { image, context, photoFiles } = mockPicture(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(capturePhoto(camera, photoFiles)).rejects.toThrow('disk full');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(2);
});
