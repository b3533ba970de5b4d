import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { ProcessRole } from './serve';

const urlOf = (host: string, port: number) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

const listensEverywhere = (host: string) => host === '0.0.0.0' || host === '::';

function phoneHint(host: string, port: number): string {
  if (/^(127\.|::1$|localhost$)/.test(host))
    return 'On a phone: start with "HOST=0.0.0.0 make start", and run "make phone" beside it.';
  const onNetwork = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  const server = urlOf(listensEverywhere(host) && onNetwork ? onNetwork : host, port);
  return `On a phone: run "make phone", scan its code with Expo Go, and use the server ${server}`;
}

export function describeStart(
  role: ProcessRole,
  host: string,
  port: number,
  demo?: boolean,
): string {
  const url = urlOf(listensEverywhere(host) ? 'localhost' : host, port);
  if (role === 'worker') return `Shelf Audit is analysing photos. Health: ${url}/health`;
  return [
    'Shelf Audit is running.',
    `  App            ${url}/app`,
    `  Console        ${url}/console`,
    `  API reference  ${url}/docs`,
    ...(demo ? ['', phoneHint(host, port)] : []),
  ].join('\n');
}

/** `password` is null when the demo was there already. */
export function describeDemo(password: string | null): string {
  return [
    'Demo sign-in',
    '  App       rep@demo.example or supervisor@demo.example',
    '  Console   admin@demo.example',
    password
      ? `  Password  ${password}  (shown only this once)`
      : '  Password  as shown at the first start',
    '',
  ].join('\n');
}
