// Drafts a shelves.json for unlabelled photos: sure boxes as facings, the others to be ignored.
// Usage: tsx vision/tools/label.ts OUT.json PHOTO...
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { partition } from 'es-toolkit';
import { isSure } from '../src/detection/merge';
import { loadModel } from '../src/runtime';
import { surveyFile } from './survey-file';

const [out, ...files] = process.argv.slice(2);
const detector = await loadModel('detector.onnx', 1);
const photos = [];
for (const file of files) {
  const [facings, ignore] = partition((await surveyFile(detector, file)).facings, isSure);
  photos.push({ file: path.relative(path.dirname(out), file), facings, ignore });
}
await writeFile(out, JSON.stringify({ photos }));
