import { execSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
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
export const pointCameraAt = (jpeg: Buffer): Promise<void> => writeFile(CAMERA_FILE, jpeg);
