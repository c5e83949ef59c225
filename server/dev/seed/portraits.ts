import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import sharp from 'sharp';

const BACKGROUND_COLORS = ['d7efe5', 'fadfe1', 'e8ddfa', 'd6e4fa', 'fce8cf'];

/** A JPEG in the Notionists style by Zoish (CC0). The same `name` gives the same drawing. */
export function drawPortrait(name: string): Promise<Buffer> {
  const svg = createAvatar(notionists, {
    seed: name,
    size: 640,
    backgroundColor: BACKGROUND_COLORS,
    gestureProbability: 0,
    bodyIconProbability: 0,
  });
  return sharp(Buffer.from(svg.toString())).jpeg().toBuffer();
}
