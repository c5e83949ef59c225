import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#1b64d1' } });
}
