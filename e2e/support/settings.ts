import path from 'node:path';
import { fileURLToPath } from 'node:url';

const fromRoot = (relative: string) =>
  path.resolve(fileURLToPath(import.meta.url), '../../..', relative);

export const PORT = process.env.E2E_PORT ?? '8100';
export const BASE_URL = `http://127.0.0.1:${PORT}`;
export const DATA_DIR = fromRoot(`.cache/e2e-${PORT}`);
/** Of every account on the test server. */
export const PASSWORD = 'browser-test-password';
/** Labelled real photos, which are not part of the repository. */
export const MEASURE_DIR = fromRoot('../shared/data/measure');
