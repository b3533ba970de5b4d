import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from backend/src in a checkout, and from backend/dist in the package.
const thisFile = fileURLToPath(import.meta.url);
const fromRoot = (relative: string) => path.resolve(thisFile, '../../..', relative);
const entryFile = (name: string) => path.resolve(thisFile, '..', name + path.extname(thisFile));

export const MIGRATIONS_DIR = fromRoot('backend/migrations');
export const SENTENCE_MODEL_DIR = fromRoot('backend/models/all-MiniLM-L6-v2');
export const APP_BUILD_DIR = fromRoot('frontend/dist');
export const CONSOLE_BUILD_DIR = fromRoot('console/dist');
export const PICTURE_PROCESS_FILE = entryFile('picture-process');
export const WORKBOOK_PROCESS_FILE = entryFile('workbook-process');

export const VERSION: string = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8')).version;
