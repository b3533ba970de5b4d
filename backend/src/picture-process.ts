// The entry file of the child process that does all work on pixels.
import { PhotoError } from '@shelf-audit/vision';
import { mapValues, noop } from 'es-toolkit';
import workerpool from 'workerpool';
import { createRecogniser } from './services/pictures/recogniser';
import { pictureTools } from './services/pictures/tools';

// Ctrl-C reaches the whole process group. The parent decides when this one ends.
process.on('SIGINT', noop);

const methods = { ...pictureTools, ...createRecogniser(JSON.parse(process.argv[2])) };

workerpool.worker(
  mapValues(
    methods,
    (method: (...args: never[]) => Promise<unknown>) =>
      (...args: never[]) =>
        method(...args).catch((error: Error) => {
          throw Object.assign(error, { badPhoto: error instanceof PhotoError });
        }),
  ),
);
