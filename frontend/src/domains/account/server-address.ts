import { z } from 'zod';

const LOCAL_HOST =
  /^(localhost|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[::1\])$/;
const NOT_AN_ADDRESS = 'Enter an address such as audit.example.com.';

function toServerAddress(typed: string): string | null {
  const hasScheme = /^[a-z]+:\/\//i.test(typed);
  try {
    const url = new URL(hasScheme ? typed : `https://${typed}`);
    if (!/^https?:$/.test(url.protocol) || url.username || /\s/.test(typed)) return null;
    const plain = !hasScheme && LOCAL_HOST.test(url.hostname);
    // People paste the link to the app or the console, which live under the server's address.
    const path = url.pathname.replace(/\/(app|console|docs)(\/.*)?$/, '').replace(/\/+$/, '');
    return `${plain ? 'http:' : url.protocol}//${url.host}${path}`;
  } catch {
    return null;
  }
}

/** An address as people type it. With no scheme it is HTTPS, except on the local network. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform(toServerAddress)
  .pipe(z.string(NOT_AN_ADDRESS));

export function isUnencryptedOverInternet(typed: string): boolean {
  const address = serverAddressSchema.safeParse(typed).data;
  return !!address?.startsWith('http:') && !LOCAL_HOST.test(new URL(address).hostname);
}

export const withoutScheme = (address: string): string => address.replace(/^https?:\/\//, '');
