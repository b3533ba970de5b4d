import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { delay } from 'es-toolkit';

const CLI = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

export interface Command {
  pid: number;
  output(): string;
  exited: Promise<number | null>;
  /** Signals this process alone, and waits for it to end. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the real command line. `launcher` is a program to run it under, with its arguments. */
export function runCommand(
  args: string[],
  env: NodeJS.ProcessEnv,
  launcher: string[] = [],
): Command {
  const [program, ...rest] = [...launcher, process.execPath, '--import', 'tsx', CLI, ...args];
  const child = spawn(program, rest, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  return {
    pid: child.pid!,
    output: () => output,
    exited,
    kill(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export interface RunningServer extends Command {
  url: string;
}

/** Runs `serve`, and waits until it says where it listens. */
export async function runServer(
  env: NodeJS.ProcessEnv,
  args: string[] = [],
  launcher?: string[],
): Promise<RunningServer> {
  const command = runCommand(['serve', ...args], env, launcher);
  const ended = command.exited.then(() => true);
  for (;;) {
    const [url] = command.output().match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
    if (url) return { ...command, url };
    if (await Promise.race([ended, delay(50)])) throw new Error(command.output());
  }
}
