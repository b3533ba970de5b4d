import { execSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { PORT } from './settings';

const CAMERA_FILE = path.join(tmpdir(), `shelf-audit-camera-${PORT}.mjpeg`);

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: [
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
  ],
};

/** Sets what the fake camera sees from the next time that it is opened. */
export async function pointCameraAt(picture: Buffer): Promise<void> {
  const upright = sharp(picture).autoOrient();
  const { width, height } = (await upright.metadata()).autoOrient;
  // With an odd width or height, Chromium shows black.
  const even = { left: 0, top: 0, width: width - (width % 2), height: height - (height % 2) };
  await upright.extract(even).jpeg({ quality: 95 }).toFile(CAMERA_FILE);
}
