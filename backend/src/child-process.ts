import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import workerpool, { type Pool } from 'workerpool';

const typeScriptLoader = () => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** One child process, started on first use and again after a crash or a time-out. */
export const childProcess = (file: string, ...forkArgs: string[]): Pool =>
  workerpool.pool(file, {
    workerType: 'process',
    maxWorkers: 1,
    forkArgs,
    forkOpts: {
      execArgv: file.endsWith('.ts') ? ['--import', typeScriptLoader()] : [],
      serialization: 'advanced',
    },
  });
