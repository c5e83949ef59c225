import type { Page } from '@playwright/test';
import { toBuffer } from 'qrcode';

/** From now on, the device's camera films `pngImage`. */
export async function showImageToCamera(page: Page, pngImage: Buffer): Promise<void> {
  await page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      const stream = canvas.captureStream();
      // A canvas emits a frame only when it is drawn on.
      const timer = setInterval(() => {
        if (stream.active) canvas.getContext('2d')?.drawImage(image, 0, 0);
        else clearInterval(timer);
      }, 100);
      return stream;
    };
  }, pngImage.toString('base64'));
}

export async function showCodeToCamera(page: Page, text: string): Promise<void> {
  await showImageToCamera(page, await toBuffer(text, { width: 320 }));
}
