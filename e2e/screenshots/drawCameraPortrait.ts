import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Chromium plays a single JPEG as a motion JPEG of one frame. */
export const CAMERA_PORTRAIT_PATH = path.resolve('screenshots/camera.mjpeg');

// Runs in server/, which has the packages that draw the demo visitors.
const DRAW_SCRIPT = `import('./dev/seed/portraits.ts')
  .then(({ drawPortrait }) => drawPortrait('Tomás Herrera'))
  .then((jpeg) => process.stdout.write(jpeg))`;

export default function drawCameraPortrait(): void {
  const jpeg = execFileSync(process.execPath, ['--import', 'tsx', '--eval', DRAW_SCRIPT], {
    cwd: 'server',
  });
  mkdirSync(path.dirname(CAMERA_PORTRAIT_PATH), { recursive: true });
  writeFileSync(CAMERA_PORTRAIT_PATH, jpeg);
}
